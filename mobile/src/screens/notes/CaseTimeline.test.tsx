import { randomUUID } from 'node:crypto';

import { act, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { TimelineRow } from './TimelineRow';
import { openListedCase } from '../../../../dev/testing/caseDetailActions';
import {
  launchCaseDetail,
  listServerNotes,
  scrollTimelineToRow,
  sendNote,
  type CaseTestApp,
} from '../../../../dev/testing/noteActions';
import {
  advanceTime,
  createTestApp,
  fillField,
  pressControl,
} from '../../../../dev/testing/testApp';
import { createTestCase, moveTestCase } from '../../../../dev/testing/testData';

jest.mock('./TimelineRow', () => {
  const actual = jest.requireActual<typeof import('./TimelineRow')>('./TimelineRow');
  return { TimelineRow: jest.fn(actual.TimelineRow) };
});

const renderRowSpy = jest.mocked(TimelineRow);

function addColleagueNote({ colleague, caseId }: CaseTestApp, body: string) {
  return colleague.api.createNote(caseId, { body }, randomUUID());
}

/** Opens a case with "Note 1" to "Note `noteCount`". The last is the newest. */
function launchWithNotes(noteCount: number) {
  return launchCaseDetail(async (app) => {
    for (let index = 1; index <= noteCount; index += 1)
      await addColleagueNote(app, `Note ${index}`);
  });
}

/** After a scroll, recycled rows are no longer in display order. */
function listMountedNotes(bodyPattern = /^Note \d+$/): unknown[] {
  return screen.getAllByText(bodyPattern).flatMap((text) => text.children);
}

describe('entries', () => {
  test('a new case shows a hint and its creation', async () => {
    await launchCaseDetail();
    expect(screen.getByText(/^No notes yet/)).toBeVisible();
    expect(screen.getByText('Case created')).toBeVisible();
  });

  test('notes are listed newest first', async () => {
    await launchWithNotes(3);
    expect(listMountedNotes()).toEqual(['Note 3', 'Note 2', 'Note 1']);
  });

  test('a status change shows status labels, its author and its time', async () => {
    await launchCaseDetail(({ manager, caseId }) => moveTestCase(manager.api, caseId, 'on_hold'));
    expect(screen.getByText('Status: New → On hold')).toBeVisible();
    expect(screen.getByText('Meera Nair · 11:40')).toBeVisible();
  });

  test('an assignment names the new assignee', async () => {
    await launchCaseDetail(async ({ manager, colleague, caseId }) => {
      const { updated_at } = await manager.api.getCase(caseId);
      await manager.api.updateCase(caseId, { updated_at, assignee_id: colleague.profile.id });
    });
    expect(screen.getByText('Assigned to Rohit Verma')).toBeVisible();
  });

  test('a call shows its outcome', async () => {
    await launchCaseDetail(({ agent, caseId }) =>
      agent.api.createNote(caseId, { call_outcome: 'no_answer' }, randomUUID()),
    );
    expect(screen.getByText('Called customer · No answer')).toBeVisible();
  });

  test('a colleague’s note appears without a refresh', async () => {
    const app = await launchCaseDetail();
    await addColleagueNote(app, 'The jar is in stock.');
    await advanceTime();
    expect(screen.getByText('The jar is in stock.')).toBeVisible();
  });
});

describe('queued notes', () => {
  test('a note whose response was lost shows once', async () => {
    const app = await launchCaseDetail();
    app.network.dropResponses('createNote');
    await sendNote('Checked the bill.');
    expect(await listServerNotes(app)).toHaveLength(1);
    expect(screen.getAllByText('Checked the bill.')).toHaveLength(1);
  });

  test('a note stays in the list at the moment that it leaves the queue', async () => {
    const app = await launchCaseDetail();
    const resumeRequests = app.network.pauseRequests('createNote');
    await sendNote('Checked the bill.');
    // No timer runs here, so the query cache has not yet notified its observers.
    await act(() => Promise.resolve().then(resumeRequests));
    expect(screen.queryByText('Sending')).toBeNull();
    expect(screen.getByText('Checked the bill.')).toBeVisible();
  });

  test('they show offline on a case whose detail was never loaded', async () => {
    const app = createTestApp();
    await createTestCase(app.colleague.api);
    await app.launchSignedIn();
    await app.setOnline(false);
    await openListedCase();
    await sendNote('Customer came back.');
    expect(screen.getByText('Customer came back.')).toBeVisible();
    expect(screen.queryByText('Case created')).toBeNull();
  });

  test('sending scrolls back to the newest note', async () => {
    await launchWithNotes(25);
    await scrollTimelineToRow(15);
    const scrollSpy = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
    await sendNote('Checked the bill.');
    expect(scrollSpy).toHaveBeenLastCalledWith({ x: 0, y: 0, animated: true });
  });
});

describe('paging', () => {
  test('30 notes need no request beyond the case', async () => {
    const app = await launchWithNotes(30);
    await scrollTimelineToRow(25);
    expect(screen.getByText('Case created')).toBeVisible();
    expect(app.network.listRequests('listNotes')).toEqual([]);
  });

  test('"Case created" appears only after the last page', async () => {
    const app = await launchWithNotes(32);
    const resumeRequests = app.network.pauseRequests('listNotes');
    await scrollTimelineToRow(27);
    expect(screen.queryByText('Case created')).toBeNull();
    resumeRequests();
    await advanceTime();
    expect(screen.getByText('Case created')).toBeVisible();
  });

  test('a note that arrives between two pages repeats and skips no row', async () => {
    const app = await launchWithNotes(33);
    await addColleagueNote(app, 'Note 34');
    await scrollTimelineToRow(29);
    expect(listMountedNotes(/^Note [1-6]$/).sort()).toEqual(
      [1, 2, 3, 4, 5, 6].map((index) => `Note ${index}`),
    );
  });

  test.each([30, 60])('a new note keeps the oldest of %i loaded notes', async (noteCount) => {
    const app = await launchWithNotes(noteCount);
    await scrollTimelineToRow(25);
    await scrollTimelineToRow(0);
    await addColleagueNote(app, 'The jar is in stock.');
    await advanceTime();
    await app.setOnline(false);
    await scrollTimelineToRow(noteCount - 4);
    expect(screen.getByText('Note 1')).toBeVisible();
  });

  test('a page that failed loads after Retry', async () => {
    const app = await launchWithNotes(32);
    const restoreRequests = app.network.failRequests('listNotes', 'timeout');
    await scrollTimelineToRow(27);
    expect(screen.getByText('Couldn’t load more')).toBeVisible();
    restoreRequests();
    await pressControl('Retry');
    expect(screen.getByText('Note 1')).toBeVisible();
  });

  test('a keystroke renders no row again, with 500 notes loaded', async () => {
    await launchWithNotes(500);
    for (let rowIndex = 15; rowIndex < 500; rowIndex += 10) await scrollTimelineToRow(rowIndex);
    expect(screen.getByText('Note 1')).toBeVisible();
    expect(renderRowSpy).toHaveBeenCalled();
    renderRowSpy.mockClear();
    await fillField('Add a note', 'a');
    await fillField('Add a note', 'ab');
    expect(renderRowSpy).not.toHaveBeenCalled();
  });
});
