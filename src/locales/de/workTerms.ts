import type { workTerms as english } from '../en/workTerms';

export const workTerms: typeof english = {
  model: 'Arbeitszeitmodell',
  models: {
    simple: 'Einfach',
    weeklyHours: 'Wochenstunden',
    teachingLoad: 'Deputat',
  },
  modelHints: {
    simple: 'Ein Ziel für die Woche',
    weeklyHours: 'Stunden auf deine Arbeitstage verteilt',
    teachingLoad: 'Dein Anteil an einer vollen Stelle',
  },
  weeklyHours: 'Stunden pro Woche',
  lessons: 'Dein Deputat',
  fullLoad: 'Volles Deputat',
  fullTimeHours: 'Vollzeitstunden',
  workdays: 'Arbeitstage',
  plan: 'Dein Soll: %{duration} pro Woche',
  planIncomplete: 'Fülle die Felder aus, um dein Soll zu sehen.',
  errors: {
    invalidHours: 'Gib bis zu 168 Stunden ein, etwa 38:30 oder 38,5.',
    invalidLessons: 'Gib bis zu 100 Stunden ein, etwa 25 oder 25,5.',
    noWorkdays: 'Wähle mindestens einen Arbeitstag.',
    loadTooHigh: 'Dieses Deputat ergibt mehr Stunden, als eine Woche hat.',
  },
};
