export const PRIVACY_MARKDOWN = `
## What stays on this phone

Your drafts and their earlier versions, your book club notes, your analyses and your settings are
kept only on this phone. They are left out of iCloud and Google cloud backups, so a lost phone means
lost drafts unless you have exported them.

A card or an export goes only where you send it from the share sheet.

## A passage that you submit

A passage is sent to Irongall’s server over an encrypted connection, with your time zone, so that
the day’s free analyses renew at your midnight. The server analyses it by fixed rules and keeps no
copy. It is not logged, passed to anyone else or used to train anything.

## What the server keeps

- A random identifier for this copy of the app, and when it was made.
- How many free analyses you used on your latest day of use. The count is deleted after a few days.
- If you subscribe: the store’s reference for the purchase, its plan, status and expiry, and when
  each copy of the app last used it.

The app also sends your local date, to fetch the day’s items. The server sees your network address
and holds it briefly in memory to limit abuse. It does not store or log it.

## Other parties

Apple or Google takes your payment under its own privacy policy, and the server asks that store
whether your subscription is active. Irongall never sees your card.

News articles and public-domain books open on their publishers’ websites, which have their own
policies.

## Permissions

Irongall asks to show notifications when you switch the daily reminder on. The reminder is set on
the phone itself. An iPhone also asks before it saves a card to your photos. The map never asks
where you are.

## Deleting your data

*Delete all local data*, in Profile, removes everything that you wrote, your analyses, your book
club progress, and any card or export file left in the app. It keeps the identifier, the day’s
count, your settings, your subscription and the library.

## Questions

Use the support contact on Irongall’s page in the App Store or Google Play.
`;
