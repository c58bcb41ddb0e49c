export const TERMS_MARKDOWN = `
## Your writing

Irongall claims no right in anything that you write or submit. Your writing is kept only on this
phone and nobody can recover it for you, so export it often.

## Free and Premium

Irongall works without a subscription: drafts, prompts, news, three analyses of atmosphere a day and
part of the library are free.

Premium adds voice, tension and rhythm, removes the daily limit, and opens the whole library and the
book club, with whatever is added while you subscribe.

## Payment and renewal

Premium is sold by the month or by the year through the App Store or Google Play, at the price shown
before you confirm. Your store account is charged when you confirm, and again for each new period
until you cancel.

## Cancelling

Cancel at any time from *Manage subscription* in Profile, or in your store account. On the App
Store, cancel at least 24 hours before the period ends. Deleting the app does not cancel.

A cancelled subscription lasts until the end of the period that you paid for. Ask the store for any
refund; Premium ends when the store revokes the purchase. Your drafts, notes and past analyses stay
readable either way.

## Other devices, and time offline

Restore opens Premium on another device that uses the same store account. One subscription serves
its ten most recently used copies of the app. Without a connection, Premium lasts for seven days
from its last check.

## The analysis and the library

The analysis applies fixed rules to English prose. It can miss a fault, or object to something that
you meant. The library was written by an AI language model and may contain errors, so check a fact
before you rely on it. It is for your own reading, and for sharing as cards. A place on the map may
be private or unsafe to visit.

## Your rights

Your store’s terms also apply, including Apple’s standard licence agreement for apps on the App
Store. Nothing here limits the rights that the law gives you as a consumer.
`;
