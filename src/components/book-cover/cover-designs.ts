import { createRandom } from '@/utils/create-random';

import { ARCHITECTURE_MOTIFS } from './motifs/architecture';
import { GEOMETRY_MOTIFS } from './motifs/geometry';
import { NATURE_MOTIFS } from './motifs/nature';
import { OBJECT_MOTIFS } from './motifs/objects';

export const MOTIFS = {
  ...ARCHITECTURE_MOTIFS,
  ...GEOMETRY_MOTIFS,
  ...NATURE_MOTIFS,
  ...OBJECT_MOTIFS,
};

type MotifName = keyof typeof MOTIFS;

export interface CoverDesign {
  clothColor: string;
  motif: MotifName;
}

export const MAX_GRID_COLUMN_COUNT = 5;

const MOTIF_NAMES = Object.keys(MOTIFS) as MotifName[];

const CLOTH_COLORS = Object.values({
  oxblood: '#42191A',
  prussian: '#14293A',
  bottle: '#182E20',
  plum: '#321B36',
  ebony: '#1A1612',
  slate: '#292D32',
  teal: '#0F3133',
  rust: '#4A2412',
  indigo: '#1E1E40',
  olive: '#2E2F15',
});

/** Motifs chosen for their subject. Any other book takes one seeded by its id. */
const MOTIF_BY_BOOK_ID: Record<string, MotifName> = {
  beloved: 'tree',
  carmilla: 'crescent',
  'confessions-of-a-justified-sinner': 'twinRings',
  'dr-jekyll-and-mr-hyde': 'dividedDiamond',
  dracula: 'coffin',
  'fever-dream': 'loopedThread',
  frankenstein: 'lightning',
  'ghost-stories-of-an-antiquary': 'web',
  'house-of-leaves': 'corridor',
  'jane-eyre': 'candle',
  'melmoth-the-wanderer': 'hourglass',
  'pedro-paramo': 'sunset',
  rebecca: 'flower',
  'tales-of-moonlight-and-rain': 'moonAndRain',
  'the-blind-owl': 'eye',
  'the-bloody-chamber': 'key',
  'the-castle-of-otranto': 'arch',
  'the-devils-elixirs': 'flask',
  'the-empusium': 'mushroom',
  'the-fall-of-the-house-of-usher': 'fissuredHouse',
  'the-haunting-of-hill-house': 'spiralStair',
  'the-horla': 'mirror',
  'the-little-stranger': 'bell',
  'the-monk': 'cross',
  'the-mysteries-of-udolpho': 'mountains',
  'the-turn-of-the-screw': 'twistedSquares',
  'the-woman-in-white': 'veil',
  'the-yellow-wallpaper': 'wallpaper',
  'wide-sargasso-sea': 'waves',
  'wuthering-heights': 'grass',
};

function pickUnused<Option>(options: Option[], usedOptions: Option[], seed: string): Option {
  const candidates = options.filter((option) => !usedOptions.includes(option));
  return candidates[Math.floor(createRandom(seed)(0, candidates.length))] as Option;
}

/** A design seeded by `bookId`, in a cloth that none of `neighbors` has. */
export function createCoverDesign(bookId: string, neighbors: CoverDesign[] = []): CoverDesign {
  const usedColors = neighbors.map(({ clothColor }) => clothColor);
  const usedMotifs = neighbors.map(({ motif }) => motif);
  return {
    clothColor: pickUnused(CLOTH_COLORS, usedColors, bookId),
    motif: MOTIF_BY_BOOK_ID[bookId] ?? pickUnused(MOTIF_NAMES, usedMotifs, `${bookId}:motif`),
  };
}

/** Designs by book id. Covers that touch in the grid, diagonally too, differ in cloth. */
export function createCoverDesigns(books: readonly { id: string }[]): Map<string, CoverDesign> {
  const designsById = new Map<string, CoverDesign>();
  let neighbors: CoverDesign[] = [];
  for (const { id } of books) {
    const design = createCoverDesign(id, neighbors);
    designsById.set(id, design);
    neighbors = [...neighbors.slice(-MAX_GRID_COLUMN_COUNT), design];
  }
  return designsById;
}
