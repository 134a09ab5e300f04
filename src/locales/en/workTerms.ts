export const workTerms = {
  model: 'Working-time model',
  models: {
    simple: 'Simple',
    weeklyHours: 'Weekly hours',
    teachingLoad: 'Teaching load',
  },
  modelHints: {
    simple: 'One target for the week',
    weeklyHours: 'Hours spread over your workdays',
    teachingLoad: 'Your share of a full post',
  },
  weeklyHours: 'Hours per week',
  lessons: 'Your lessons per week',
  fullLoad: 'Full load in lessons',
  fullTimeHours: 'Full-time hours',
  workdays: 'Workdays',
  plan: 'Your plan: %{duration} a week',
  planIncomplete: 'Complete the fields to see your plan.',
  errors: {
    invalidHours: 'Enter up to 168 hours, such as 38:30 or 38.5.',
    invalidLessons: 'Enter up to 100 lessons, such as 25 or 25.5.',
    noWorkdays: 'Choose at least one workday.',
    loadTooHigh: 'This load comes to more hours than a week has.',
  },
};
