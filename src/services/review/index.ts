import { createStore } from 'zustand/vanilla';
import { newGroups, soundsOf, withSuggestions } from '../../domain/review/groups';
import { groupSounds, splitSounds } from '../../domain/sounds/grouping';
import { type Heard, heardIn } from '../../domain/sounds/heard';
import { MINUTE_MS } from '../../domain/time/timestamps';
import type { Steps } from '../../domain/work/steps';
import type { Answer, GroupWithSounds, Session, SoundNote } from '../../types';
import type { Core } from '../core';
import { createQueue } from '../work/queue';
import { runInSlices } from '../work/runInSlices';
import { saveAnswers } from './saveAnswers';

const PAGE_MS = 10 * MINUTE_MS;
const LOADING_FRACTION = 0.3;

type Groups = GroupWithSounds[];

/** The morning review. Each call waits for the one before it, and loads what it needs. */
export function createReview(core: Core) {
  const { database, stores } = core;
  const inTurn = createQueue();
  /** `earlier` holds the open review's groups as they were before each change. */
  const state = createStore(() => ({ progress: 0, earlier: [] as Groups[] }));
  let opened: { sessionId: string; heard: Heard } | null = null;

  function sessionInReview(id: string) {
    const session = database.reviews.stateOf(id) && database.sessions.find(id);
    if (!session) {
      throw new Error('This session has no sounds to review, or its audio was freed.');
    }
    return session;
  }

  function* hearAndGroup(session: Session): Steps<{ heard: Heard; groups: Groups }> {
    const { id, durationMs, thresholdDb } = session;
    const notes: SoundNote[] = [];
    for (let startMs = 0; startMs < durationMs; startMs += PAGE_MS) {
      const endMs = Math.min(durationMs, startMs + PAGE_MS);
      notes.push(...database.soundNotes.within(id, { startMs, endMs }));
      yield (LOADING_FRACTION * endMs) / durationMs;
    }
    const heard = yield* heardIn(notes, thresholdDb);
    let groups = database.soundGroups.withSounds(id);
    if (groups.length === 0) {
      groups = yield* newGroups(yield* groupSounds(heard.sounds), durationMs, database.newId);
    }
    const known = database.knownSounds.fromOtherSessions(id);
    return { heard, groups: yield* withSuggestions(groups, heard, known) };
  }

  async function prepare(sessionId: string) {
    state.setState({ progress: 0 });
    const { heard, groups } = await runInSlices(
      hearAndGroup(sessionInReview(sessionId)),
      progress => state.setState({ progress }),
    );
    // It may have been deleted or freed meanwhile.
    sessionInReview(sessionId);
    database.transaction(() =>
      groups.length > 0
        ? database.soundGroups.save(sessionId, groups)
        : database.reviews.remove(sessionId),
    );
    return heard;
  }

  function close() {
    opened = null;
    state.setState({ earlier: [] });
  }

  async function open(sessionId: string) {
    if (opened?.sessionId !== sessionId) {
      close();
      opened = { sessionId, heard: await prepare(sessionId) };
    }
    return opened.heard;
  }

  function save(sessionId: string, heard: Heard, groups: Groups) {
    const job = stores.job.getState();
    if (job.kind === 'keepClips' && job.subjectId === sessionId) {
      throw new Error('This session’s audio is being freed, so its answers cannot change.');
    }
    saveAnswers(core, sessionInReview(sessionId), heard, groups);
  }

  const change = (
    sessionId: string,
    changed: (groups: Groups, heard: Heard) => Groups | Promise<Groups>,
  ) =>
    inTurn(async () => {
      const heard = await open(sessionId);
      const before = database.soundGroups.withSounds(sessionId);
      save(sessionId, heard, await changed(before, heard));
      state.setState(({ earlier }) => ({ earlier: [...earlier, before] }));
    });

  function* withGroupSplit(session: Session, groupId: string, groups: Groups, heard: Heard) {
    const mixed = groups.find(({ id }) => id === groupId);
    if (!mixed?.summary.canSplit) {
      throw new Error('There is only one sound in this group.');
    }
    const halves = yield* splitSounds(soundsOf(mixed, heard));
    const parts = yield* newGroups(halves, session.durationMs, database.newId);
    return groups.flatMap(group => (group === mixed ? parts : group));
  }

  return {
    state,
    /** Groups a session's sounds ahead of its review, and keeps nothing in memory. */
    prepare: (sessionId: string) => inTurn(() => prepare(sessionId)),
    open: (sessionId: string) => inTurn(() => open(sessionId)),
    close: () => inTurn(async () => close()),

    answer: (sessionId: string, groupId: string, answer: Answer | null) =>
      change(sessionId, groups =>
        groups.map(group => (group.id === groupId ? { ...group, answer } : group)),
      ),

    /** Takes the suggestions that the resident saw, since a newer one would be unconfirmed. */
    accept: (sessionId: string, seen: Pick<GroupWithSounds, 'id' | 'suggestion'>[]) =>
      change(sessionId, groups =>
        groups.map(group => ({
          ...group,
          answer: group.answer ?? seen.find(({ id }) => id === group.id)?.suggestion ?? null,
        })),
      ),

    split: (sessionId: string, groupId: string) =>
      change(sessionId, (groups, heard) =>
        runInSlices(withGroupSplit(sessionInReview(sessionId), groupId, groups, heard)),
      ),

    undo: () =>
      inTurn(async () => {
        const { earlier } = state.getState();
        if (opened && earlier.length > 0) {
          save(opened.sessionId, opened.heard, earlier[earlier.length - 1]);
          state.setState({ earlier: earlier.slice(0, -1) });
        }
      }),

    /** Groups without an answer are not logged, and the session no longer waits for them. */
    finish: (sessionId: string) =>
      inTurn(async () => database.reviews.setFinished(sessionId, true)),
  };
}
