export const CREDITS_MARKDOWN = `
## The library

The essays, folklore entries, places, notes on books and lines, recommendations, prompts, events and
book club questions were written by an AI language model. Quotations belong to the authors named
beside them.

Facts and coordinates, where they were checked, were checked against **GeoNames** (Creative Commons
Attribution 4.0), **Wikidata** (CC0) and **Wikipedia**.

Links to public-domain books lead to **Project Gutenberg**.

## News

Headlines come from **Literary Hub**, **The Paris Review** and **The Public Domain Review**, and open
on their own websites. None of them is connected with Irongall.

## The map

The map is made with **Natural Earth** (public domain), through the world-atlas package (ISC
licence).

## Type and icons

**Newsreader** (© 2020 The Newsreader Project Authors) and **Manrope** (© 2018 The Manrope Project
Authors) are used under the SIL Open Font License 1.1.

The icons are **Lucide** (© 2026 Lucide Icons and Contributors, ISC licence). Some derive from
Feather (© 2013-present Cole Bemis, MIT licence).

The engravings and book covers are drawn by the app itself.
`;
