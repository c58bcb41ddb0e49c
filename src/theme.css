@import 'tailwindcss';
@import 'uniwind';
@source '../dev';

/* Each family is one font file, loaded under the same name in constants/fonts.ts. */
@theme {
  --font-serif: 'Newsreader_400Regular';
  --font-italic: 'Newsreader_400Regular_Italic';
  --font-title: 'Newsreader_500Medium';
  --font-sans: 'Manrope_400Regular';
  --font-label: 'Manrope_600SemiBold';
}

@layer theme {
  :root {
    @variant dark {
      --color-background: #121110;
      --color-card: #1b1a18;
      --color-popover: #22201d;
      --color-muted: #292623;
      --color-foreground: #dcd2be;
      --color-muted-foreground: #9c9486;
      --color-primary: #e9c057;
      --color-primary-end: #cb9c33;
      --color-primary-foreground: #15120c;
      --color-highlight: #e9c05729;
      --color-border: #dcd2be26;
      --color-destructive: #f07167;
    }

    @variant light {
      --color-background: #f4eddf;
      --color-card: #fcf9f2;
      --color-popover: #fcf9f2;
      --color-muted: #ebe2cf;
      --color-foreground: #1d1711;
      --color-muted-foreground: #655a4a;
      --color-primary: #7f5708;
      --color-primary-end: #6a4705;
      --color-primary-foreground: #fcf9f2;
      --color-highlight: #7f570824;
      --color-border: #1d171133;
      --color-destructive: #ae2a1f;
    }
  }
}
