export const onboarding = {
  title: 'How is your time set?',
  subtitle: 'You can change this whenever your load does.',
  start: 'Start tracking',
  restore: 'Restore from a backup',
  categories: {
    school: 'School',
    lessonPreparation: 'Lesson preparation',
    marking: 'Marking',
    tests: 'Tests',
    parentMeetings: 'Parent meetings',
    outsideLessons: 'Outside lessons',
  },
};
