import type { Language } from "@finder/core";
import { Section, Text } from "@finder/ui";
import type { ReactElement } from "react";
import { View } from "react-native";

type TextSectionProps = { title: string; lines: string[]; language: Language; numbered?: boolean };

/** Steps, tips, substitutions or serving ideas. With no lines there is no section. */
export function TextSection(props: TextSectionProps): ReactElement | null {
  const { title, lines, language, numbered } = props;
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      <View role="list" className={numbered ? "gap-4" : "gap-2"}>
        {lines.map((line, position) => (
          <View key={position} role="listitem" className="flex-row items-start gap-3">
            {numbered ? (
              <View className="min-h-7 min-w-7 items-center justify-center rounded-full bg-accent px-1.5">
                <Text className="font-semibold text-accent-foreground text-sm">{position + 1}</Text>
              </View>
            ) : (
              <View className="mx-2.5 mt-2.5 h-1.5 w-1.5 rounded-full bg-primary" />
            )}
            <Text selectable language={language} className="flex-1 leading-[1.625rem]">
              {line}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}
