import { format } from "date-fns/format";
import type { Locale } from "date-fns/locale";
import { de } from "date-fns/locale/de";
import { enGB } from "date-fns/locale/en-GB";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { startOfDay } from "date-fns/startOfDay";

import { MINUTE_MS } from "@/constants/time";
import type { Language } from "@/locales/languages";

const DATE_STYLES: Record<Language | "american", { locale: Locale; date: string; day: string }> = {
  american: { locale: enUS, date: "MMM d, y", day: "MMM d" },
  en: { locale: enGB, date: "d MMM y", day: "d MMM" },
  fr: { locale: fr, date: "d MMM y", day: "d MMM" },
  es: { locale: es, date: "d MMM y", day: "d MMM" },
  de: { locale: de, date: "d. MMM y", day: "d. MMM" },
};

export function createDateFormat(language: Language, regionCode: string | null) {
  const style = DATE_STYLES[language === "en" && regionCode === "US" ? "american" : language];
  const pattern = (text: string) => (at: number) => format(at, text, { locale: style.locale });

  return {
    date: pattern(style.date),
    time: pattern("p"),
    dateTime: pattern(`${style.date}, p`),
    /** To the second. */
    moment: pattern(`${style.day}, pp`),

    /** Labels for a time axis, no more exact than its ticks need. Midnight shows its day. */
    timeLabels: (ticks: number[]): string[] => {
      const time = pattern(ticks.some((at) => at % MINUTE_MS !== 0) ? "pp" : "p");
      const day = pattern(style.day);
      return ticks.map((at) => (at === startOfDay(at).getTime() ? day(at) : time(at)));
    },
  };
}

/** As on a stopwatch: "3:12", "1:03:12". */
export function stopwatch(totalSeconds: number): string {
  const whole = Math.max(0, Math.floor(totalSeconds));
  const twoDigits = (part: number) => String(part).padStart(2, "0");
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const seconds = twoDigits(whole % 60);
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** In SI symbols, which all our languages share: "45 s", "2 min 5 s", "26 h 10 min". */
export function duration(totalSeconds: number): string {
  const whole = Math.round(totalSeconds);
  const [hours, minutes, seconds] = [
    Math.floor(whole / 3600),
    Math.floor(whole / 60) % 60,
    whole % 60,
  ];
  const parts = [
    hours > 0 && `${hours} h`,
    minutes > 0 && `${minutes} min`,
    seconds > 0 && hours === 0 && `${seconds} s`,
  ];
  return parts.filter(Boolean).join(" ") || "0 s";
}
