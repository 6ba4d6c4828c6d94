// Opens the data of each earlier release with today's app and server.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { type Device, expect, test as baseTest, VIEWPORTS } from '../support';
import { syncLibrary } from '../support/backup';
import { getButton } from '../support/classes';
import { getShelfItem, openLibraryTab } from '../support/library';
import { getMessage, getMessageInput } from '../support/messages';
import {
  expectInk,
  expectNoInk,
  expectPage,
  getCurrentPage,
  jumpToPage,
  PEN_RED,
} from '../support/reader';
import {
  BOOK_PAGES_TITLE,
  type Stroke,
  STROKES,
  STUDENT,
  TEACHER,
  TEXTS,
  visitAttachment,
  visitItem,
  visitThread,
} from './content';
import { restoreDeviceData } from './deviceData';
import { runWithOwnServer } from './serverData';

const FIXTURES_DIRECTORY = join(__dirname, 'fixtures');
const SUMS_STROKES = [STROKES.notebookFirstPage, STROKES.queuedNotebook, STROKES.notebookLastPage];

const test = baseTest.extend<{
  release: string;
  /** Returns the release's device of that user, updated and offline. */
  restoreDevice: (role: 'teacher' | 'student') => Promise<Device>;
}>({
  release: ['', { option: true }],
  restoreDevice: async ({ release, createDevice }, provide, testInfo) => {
    const directories = {
      sourceDirectory: join(FIXTURES_DIRECTORY, release, 'server'),
      storageDirectory: testInfo.outputPath('storage'),
    };
    await runWithOwnServer(directories, () =>
      provide(async (role) => {
        const device = await createDevice();
        await restoreDeviceData(device, join(FIXTURES_DIRECTORY, release, role));
        return device;
      }),
    );
  },
});

/** Expects each stroke on its own page, and on none of the other strokes' pages. */
async function expectStrokes(page: Page, ...strokes: Stroke[]): Promise<void> {
  for (const pageLabel of new Set(strokes.map((stroke) => stroke.pageLabel))) {
    await jumpToPage(page, pageLabel);
    await expect(getCurrentPage(page)).toBeInViewport({ ratio: 0.99 });
    for (const stroke of strokes) {
      const expectStroke = stroke.pageLabel === pageLabel ? expectInk : expectNoInk;
      await expectStroke(page, { x: 0.5, y: stroke.y }, stroke.isCorrection ? PEN_RED : undefined);
    }
  }
}

async function expectStudentLibrary(page: Page): Promise<void> {
  await visitItem(page, ['Notebooks', 'Sums'], async () => {
    await expectPage(page, STROKES.queuedNotebook.pageLabel);
    await expectStrokes(page, ...SUMS_STROKES);
    await expect(page.getByText(TEXTS.note)).toBeVisible();
    await expect(getButton(page, 'Remove bookmark')).toBeVisible();
  });
  await visitItem(page, ['Notebooks', 'Essay'], () => expectStrokes(page, STROKES.essay));
  await visitItem(page, ['Notebooks', 'Jotter'], () =>
    expectStrokes(page, STROKES.queuedNewNotebook),
  );
  await visitItem(page, ['Handouts', 'Map'], () => expectStrokes(page, STROKES.handout));
  await visitItem(page, ['Handouts', 'Chart'], () => expectStrokes(page, STROKES.queuedHandout));
  await visitItem(page, ['Books', 'Primer'], async () => {
    await expectStrokes(page, STROKES.book, STROKES.queuedBook);
    await expect(getButton(page, 'Remove bookmark')).toBeVisible();
  });
}

async function expectStudentClasswork(page: Page): Promise<void> {
  await visitThread(page, 'Whole class', async () => {
    await expect(page.getByRole('checkbox', { name: 'Plan' })).toBeChecked();
    await expect(page.getByRole('checkbox', { name: 'Check' })).toBeChecked();
    await visitAttachment(page, ['Like this', 'Example'], () =>
      expectStrokes(page, STROKES.example, STROKES.onExample),
    );
    await visitAttachment(page, ['Rain', 'Sheet'], () => expectStrokes(page, STROKES.worksheet));
  });
  await visitThread(page, TEACHER.displayName, () =>
    visitAttachment(page, [TEXTS.comment, 'Sheet'], () =>
      expectStrokes(page, STROKES.worksheet, STROKES.worksheetCorrection, STROKES.onReturn),
    ),
  );
}

test.use({ viewport: VIEWPORTS.tablet });

for (const release of readdirSync(FIXTURES_DIRECTORY)) {
  test.describe(`after an upgrade from ${release}`, () => {
    test.use({ release });
    test.slow();

    test("a student's device opens everything offline", async ({ restoreDevice }) => {
      const { page } = await restoreDevice('student');

      await expectStudentLibrary(page);
      await expectStudentClasswork(page);
      await openLibraryTab(page, 'Media');
      await expect(getButton(page, 'Play Clip')).toBeVisible();
      await visitThread(page, TEACHER.displayName, async () => {
        await expect(getMessage(page, TEXTS.queuedMessage)).toContainText('Waiting for connection');
        await expect(getMessageInput(page)).toHaveValue(TEXTS.draft);
        await expect(getButton(page, /^Remove Jotter/)).toBeVisible();
      });
    });

    test('a new device gets the stored and the queued changes', async ({
      restoreDevice,
      createDevice,
    }) => {
      const device = await restoreDevice('student');

      await device.goOnline();
      await openLibraryTab(device.page, 'Notebooks');
      await syncLibrary(device.page);

      const newDevice = await createDevice();
      await newDevice.signIn(STUDENT);
      await openLibraryTab(newDevice.page, 'Notebooks');
      await expect(getShelfItem(newDevice.page, 'Sums')).toBeVisible();
      await syncLibrary(newDevice.page);
      await expectStudentLibrary(newDevice.page);
      await expectStudentClasswork(newDevice.page);
    });

    test('queued messages, submissions and returns arrive', async ({ restoreDevice }) => {
      const [teacher, student] = [await restoreDevice('teacher'), await restoreDevice('student')];

      await Promise.all([teacher.goOnline(), student.goOnline()]);

      await visitThread(teacher.page, STUDENT.displayName, async () => {
        const { page } = teacher;
        await visitAttachment(page, [TEXTS.queuedMessage, 'Sums'], () =>
          expectStrokes(page, ...SUMS_STROKES),
        );
        await visitAttachment(page, ['Handed in', BOOK_PAGES_TITLE], () =>
          expectStrokes(page, STROKES.queuedBook),
        );
        await visitAttachment(page, ['Handed in', 'Sheet'], () =>
          expectStrokes(page, STROKES.worksheet, STROKES.worksheetCorrection),
        );
      });
      await visitThread(student.page, TEACHER.displayName, () =>
        visitAttachment(student.page, [TEXTS.queuedComment, 'Essay'], () =>
          expectStrokes(student.page, STROKES.essay, STROKES.queuedEssayCorrection),
        ),
      );
      await visitThread(student.page, 'Whole class', () =>
        expect(getMessage(student.page, TEXTS.queuedTeacherMessage)).toBeVisible(),
      );
    });
  });
}
