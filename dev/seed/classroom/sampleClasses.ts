import type { SampleLoginName } from '../sampleLogins';
import type { CLASSMATE_LOGINS } from './classmateLogins';

export type PersonName = SampleLoginName | keyof typeof CLASSMATE_LOGINS;
export type SampleFileName = 'diagram' | 'spokenAnswer';

export interface SampleHomework {
  title: string;
  /** Days from today. */
  dueDay: number;
  steps?: string[];
  doneBy?: PersonName[];
  /** Students who have ticked only the first step. */
  startedBy?: PersonName[];
}

export interface SampleMessage {
  /** Days from today, and the local time. */
  at: [day: number, time: string];
  /** The teacher unless given. */
  from?: PersonName;
  text: string;
  file?: SampleFileName;
  homework?: SampleHomework;
  /** These people have read the thread only as far as the previous message. */
  unreadBy?: PersonName[];
}

export interface SampleClass {
  name: string;
  students: PersonName[];
  messages: SampleMessage[];
  groups: { name: string; focusNote: string; students: PersonName[]; messages: SampleMessage[] }[];
  privateThreads: { student: PersonName; messages: SampleMessage[] }[];
}

// prettier-ignore
const STUDENTS_6B: PersonName[] = [
  'sofia', 'luca', 'amina', 'noah', 'mei', 'amir', 'anna', 'bruno', 'chiara', 'daniel', 'elif', 'emma',
  'giulia', 'hugo', 'ines', 'ivan', 'jonas', 'leila', 'marco', 'nina', 'omar', 'priya', 'tommaso', 'zoe',
];

const SCIENCE_6B: SampleClass = {
  name: 'Science · 6B',
  students: STUDENTS_6B,
  messages: [
    { at: [-14, '08:10'], text: 'Welcome to our new unit: water! I will post all homework here.' },
    {
      at: [-13, '13:20'],
      text: 'Find one example of each at home, and draw it in your notebook.',
      homework: { title: 'Solid, liquid, gas', dueDay: -10, doneBy: STUDENTS_6B },
    },
    { at: [-12, '16:42'], from: 'mei', text: 'Does jelly count as a solid?' },
    { at: [-12, '17:05'], text: 'What a good question, Mei. We will test it in class.' },
    { at: [-8, '12:50'], text: 'The museum trip is confirmed. Please return the signed form.' },
    {
      at: [-5, '13:15'],
      text: 'Mark five rivers, each with its source and its mouth.',
      homework: { title: 'Map of European rivers', dueDay: -1, doneBy: STUDENTS_6B.slice(3, 22) },
    },
    { at: [-4, '15:31'], from: 'daniel', text: 'Can we use an atlas?' },
    { at: [-4, '15:58'], text: 'Of course. There are some in the school library too.' },
    {
      at: [-2, '13:05'],
      text: 'Use the readings from our rain gauge.',
      homework: { title: 'Rainfall bar chart', dueDay: 1, doneBy: STUDENTS_6B.slice(4, 13) },
    },
    {
      at: [-1, '12:40'],
      text: 'A little each day is enough.',
      homework: {
        title: 'Cloud diary',
        dueDay: 6,
        startedBy: ['amina', 'zoe'],
        steps: [
          'Look at the cloud gallery on page 4',
          'Sketch the sky on three days',
          'Name each cloud',
        ],
      },
    },
    {
      at: [0, '08:05'],
      text: 'Bring a clean glass jar to our next lesson.',
      unreadBy: ['sofia', 'luca', 'bruno', 'hugo', 'nina', 'omar'],
    },
  ],
  groups: [
    {
      name: 'Explorers',
      focusNote: 'Reading support: short steps, audio first, spoken answers welcome.',
      students: ['sofia', 'luca', 'chiara', 'hugo', 'leila', 'omar'],
      messages: [
        {
          at: [-9, '10:15'],
          text: 'Hello, Explorers! You can always answer by recording your voice.',
        },
        {
          at: [-1, '13:10'],
          text: '',
          file: 'diagram',
          homework: {
            title: 'The water cycle',
            dueDay: 1,
            steps: [
              'Listen to the reading on page 4',
              'Label the diagram in the handout',
              'Explain it in your own words',
            ],
            doneBy: ['chiara', 'hugo', 'leila', 'omar'],
            startedBy: ['sofia'],
          },
        },
        {
          at: [0, '07:48'],
          from: 'chiara',
          text: 'I recorded my answer to question 2',
          file: 'spokenAnswer',
          unreadBy: ['sofia', 'luca'],
        },
      ],
    },
    {
      name: 'Inventors',
      focusNote: 'Extension work: designing and testing their own experiments.',
      students: ['amina', 'mei', 'amir', 'daniel', 'priya'],
      messages: [
        {
          at: [-3, '11:30'],
          text: 'Use only things that you can find in a kitchen.',
          homework: { title: 'Design a water filter', dueDay: 4, doneBy: ['priya'] },
        },
        {
          at: [-1, '17:12'],
          from: 'amina',
          text: 'Are coffee filters allowed?',
          unreadBy: ['teacher'],
        },
        { at: [0, '07:35'], from: 'amir', text: 'Can we work in pairs?', unreadBy: ['mei'] },
      ],
    },
  ],
  privateThreads: [
    {
      student: 'sofia',
      messages: [
        {
          at: [-2, '16:20'],
          from: 'sofia',
          text: 'I drew the three states of water again, with labels.',
        },
        { at: [-1, '08:20'], text: 'Well done on your diagram!', unreadBy: ['sofia'] },
      ],
    },
    {
      student: 'luca',
      messages: [
        {
          at: [0, '07:20'],
          from: 'luca',
          text: 'I was away last lesson. What did I miss?',
          unreadBy: ['teacher'],
        },
      ],
    },
  ],
};

const SCIENCE_7A: SampleClass = {
  name: 'Science · 7A',
  students: ['alice', 'david', 'hana', 'karim', 'marta', 'oliver'],
  messages: [
    { at: [-11, '09:00'], text: 'This month we study forces and motion.' },
    {
      at: [-6, '11:45'],
      text: 'Time it three times on each surface, and work out the mean.',
      homework: { title: 'Toy car experiment', dueDay: 2, doneBy: ['hana', 'marta'] },
    },
    { at: [-5, '18:02'], from: 'karim', text: 'Can I use a marble instead?' },
    { at: [-4, '07:55'], text: 'Yes, if you use the same one every time.' },
  ],
  groups: [],
  privateThreads: [],
};

export const SAMPLE_CLASSES = [SCIENCE_6B, SCIENCE_7A];
