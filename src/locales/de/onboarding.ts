import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  title: 'Wie ist deine Zeit geregelt?',
  subtitle: 'Du kannst das jederzeit ändern.',
  start: 'Los geht’s',
  restore: 'Backup einspielen',
  categories: {
    school: 'Schule',
    lessonPreparation: 'Vorbereitung',
    marking: 'Korrekturen',
    tests: 'Prüfungen',
    parentMeetings: 'Elternarbeit',
    outsideLessons: 'Weitere Aufgaben',
  },
};
