import { cva, type VariantProps } from "class-variance-authority";
import type { ReactElement } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { cn } from "../cn";

const textClasses = cva("min-w-0 shrink font-normal text-base text-foreground", {
  variants: {
    variant: {
      // Capped, since a title is large already and its words must fit a small phone.
      title:
        "font-semibold text-2xl tracking-tight web:text-[length:min(1.5rem,36px)] web:leading-[1.3]",
      heading: "font-semibold text-lg leading-snug",
      label: "font-medium",
      caption: "text-sm text-muted-foreground",
    },
  },
});

const LARGEST_TITLE_SCALE = 1.5;

type TextProps = NativeTextProps &
  VariantProps<typeof textClasses> & {
    /** Makes the text a heading of this level for screen readers. */
    level?: 1 | 2;
    /** The text's own language, where it can differ from the interface's. */
    language?: string;
  };

export function Text({ variant, level, language, className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      className={cn(textClasses({ variant }), className)}
      maxFontSizeMultiplier={variant === "title" ? LARGEST_TITLE_SCALE : undefined}
      {...(level && { role: "heading", "aria-level": level })}
      {...(language && { accessibilityLanguage: language, lang: language })}
      {...props}
    />
  );
}
