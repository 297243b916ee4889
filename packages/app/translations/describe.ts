import {
  activeDiets,
  type DietFlags,
  type EmptyReason,
  type ErrorCode,
  memo,
  type Place,
  type SearchRequest,
} from "@finder/core";
import type { TFunction } from "i18next";
import type { SearchOptions } from "../atoms/search-options";

/** "vegan, gluten-free". Vegan says vegetarian already. */
export const describeDiet = (t: TFunction, diet: DietFlags): string =>
  activeDiets({ ...diet, vegetarian: diet.vegetarian && !diet.vegan })
    .map((name) => t(`diets.${name}`))
    .join(", ");

// Up to here a time reads as the limits on Cook do.
const LONGEST_IN_MINUTES = 120;

export function describeDuration(t: TFunction, total: number | null): string {
  if (total === null) return t("time.unknown");
  if (total <= LONGEST_IN_MINUTES) return t("time.minutes", { minutes: total });
  const hours = t("time.hours", { hours: Math.floor(total / 60) });
  return total % 60 ? `${hours} ${t("time.minutes", { minutes: total % 60 })}` : hours;
}

/** "4 people · vegan · ≤30 min" */
export const describeOptions = (t: TFunction, request: SearchOptions): string =>
  [
    t("counts.people", { count: request.servings }),
    describeDiet(t, request.diet),
    request.maxMinutes && `≤${describeDuration(t, request.maxMinutes)}`,
  ]
    .filter(Boolean)
    .join(" · ");

const dateFormat = memo(
  (tag: string) =>
    new Intl.DateTimeFormat(tag, {
      year: "numeric",
      month: "short",
      day: "numeric",
      hour: "numeric",
      minute: "2-digit",
    }),
);

export const describeDate = (iso: string, { language, country }: Place): string =>
  dateFormat(`${language}-${country}`).format(new Date(iso));

/** Why a request failed, as a key of `errors`: the generator's own reason where it gave one. */
export const failureOf = ({ reason, errorCode }: SearchRequest): EmptyReason | ErrorCode =>
  reason ?? errorCode ?? "server";
