export interface CardStyle {
  name: string;
  background: readonly [top: string, bottom: string];
  text: string;
  mutedText: string;
  accent: string;
}

/** A card keeps its colours in both themes. */
export const CARD_STYLES = [
  {
    name: 'Ink',
    background: ['#1B1A18', '#171614'],
    text: '#DCD2BE',
    mutedText: '#9C9486',
    accent: '#E9C057',
  },
  {
    name: 'Vellum',
    background: ['#F4EDDF', '#EDE3CE'],
    text: '#1D1711',
    mutedText: '#655A4A',
    accent: '#7F5708',
  },
  {
    name: 'Fog',
    background: ['#434D56', '#1C2128'],
    text: '#EEF1F3',
    mutedText: '#BCC5CC',
    accent: '#D5DEE5',
  },
  {
    name: 'Oxblood',
    background: ['#491B1B', '#200D0D'],
    text: '#F0DFD0',
    mutedText: '#C4A598',
    accent: '#E9C057',
  },
] as const satisfies CardStyle[];
