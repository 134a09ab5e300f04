const en = {
  holidays: {
    summer: 'Summer holidays',
    autumn: 'Autumn holidays',
    christmas: 'Christmas holidays',
    spring: 'Spring holidays',
    christmasDay: 'Christmas Day',
    newYearsDay: 'New Year’s Day',
    mayDay: 'May Day',
  },
  budgets: { school: 'Time at school', parents: 'Work with parents' },
  notes: {
    school: ['Covered period 5', 'Playground duty'],
    lessonPreparation: ['Fractions unit, year 6', 'Worksheets for next week', 'Lab set-up'],
    marking: ['Essays, year 9', 'Vocabulary tests', 'Project folders'],
    tests: ['Wrote the end-of-unit test', 'Marking scheme'],
    parentMeetings: ['Call about the class trip', 'Progress meeting'],
    outsideLessons: ['Staff meeting', 'Drama club', 'Department meeting'],
  },
};

export type SampleTexts = typeof en;

const de: SampleTexts = {
  holidays: {
    summer: 'Sommerferien',
    autumn: 'Herbstferien',
    christmas: 'Weihnachtsferien',
    spring: 'Osterferien',
    christmasDay: '1. Weihnachtstag',
    newYearsDay: 'Neujahr',
    mayDay: 'Tag der Arbeit',
  },
  budgets: { school: 'Zeit in der Schule', parents: 'Elternarbeit' },
  notes: {
    school: ['Vertretung 5. Stunde', 'Pausenaufsicht'],
    lessonPreparation: [
      'Bruchrechnung, Klasse 6',
      'Arbeitsblätter für nächste Woche',
      'Versuchsaufbau',
    ],
    marking: ['Aufsätze, Klasse 9', 'Vokabeltests', 'Projektmappen'],
    tests: ['Klassenarbeit entworfen', 'Erwartungshorizont'],
    parentMeetings: ['Telefonat zur Klassenfahrt', 'Lernentwicklungsgespräch'],
    outsideLessons: ['Gesamtkonferenz', 'Theater-AG', 'Fachkonferenz'],
  },
};

export const SAMPLE_TEXTS = { en, de };

export const SAMPLE_CLASS_NAMES = ['9b', '7a', '6c', '10a'];
