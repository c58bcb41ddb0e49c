import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { tv, type VariantProps } from 'tailwind-variants';

export const getTextClassName = tv({
  variants: {
    variant: {
      display: 'font-title text-[36px] leading-[42px]',
      title: 'font-title text-[28px] leading-[34px]',
      heading: 'font-title text-[22px] leading-[28px]',
      subheading: 'font-title text-[18px] leading-[24px]',
      reading: 'font-serif text-[19px] leading-[30px]',
      quotation: 'font-italic text-[22px] leading-[30px]',
      subtitle: 'font-italic text-[18px] leading-[26px]',
      body: 'font-sans text-[16px] leading-[24px]',
      caption: 'font-sans text-[14px] leading-[20px]',
      footnote: 'font-sans text-[12px] leading-[17px]',
      control: 'font-label text-[13px] leading-[18px]',
      label: 'font-label text-[11px] leading-[16px] tracking-[1.1px] uppercase',
      button: 'font-label text-[14px] leading-[20px] tracking-[1.4px] uppercase',
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted-foreground',
      primary: 'text-primary',
      onPrimary: 'text-primary-foreground',
      destructive: 'text-destructive',
    },
  },
  defaultVariants: { variant: 'body', tone: 'default' },
});

export type TextProps = NativeTextProps & VariantProps<typeof getTextClassName>;

export function Text({ variant, tone, className, ...props }: TextProps): ReactElement {
  // At twice their size, the two largest styles would break ordinary words across lines.
  const maxScale = variant === 'display' || variant === 'title' ? 1.4 : 2;
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      className={getTextClassName({ variant, tone, className })}
      {...props}
    />
  );
}
