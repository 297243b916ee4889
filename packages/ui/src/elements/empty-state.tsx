import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import type { IconName } from "../icons";
import { Icon } from "./icon";
import { Status } from "./status";
import { Text } from "./text";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  body?: string;
  /** Announces the title as an error. */
  failed?: boolean;
  /** What to do next. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, body, failed, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-8">
      <View className="h-16 w-16 items-center justify-center rounded-full bg-accent">
        <Icon name={icon} color="accent-foreground" size={28} />
      </View>
      <View className="max-w-full gap-1.5">
        <Status
          urgent={failed}
          quietAtFirst={!failed}
          variant="heading"
          className="text-center"
          text={title}
        />
        {body ? <Text className="text-center text-muted-foreground">{body}</Text> : null}
      </View>
      {children}
    </View>
  );
}
