import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { type ReactNode, useLayoutEffect } from 'react';
import { createEntry } from '../../test/records';
import { createSeededStore } from '../../test/stores';
import { useFocusedStoreState } from './useFocusedState';
import { AppStoreContext, useStoreState } from './useStoreState';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

/** `renderedNotes` has the hook's result in every committed render since the last step began. */
async function renderNoteHook({ hasDirectSubscription } = { hasDirectSubscription: false }) {
  const { store } = await createSeededStore();
  const entry = createEntry('2027-01-14 08:00', null, { note: 'old' });
  await store.saveRecords({ entries: [entry] });
  const renderedNotes: (string | undefined)[] = [];
  jest.mocked(useIsFocused).mockReturnValue(true);
  const { rerender } = await renderHook(
    () => {
      const note = useFocusedStoreState((state) => state.entries.running?.note);
      useStoreState((state) => hasDirectSubscription && state.entries.running?.note);
      useLayoutEffect(() => void renderedNotes.push(note));
    },
    {
      wrapper: ({ children }: { children: ReactNode }) => (
        <AppStoreContext value={store}>{children}</AppStoreContext>
      ),
    },
  );
  return {
    renderedNotes,
    async setFocus(isFocused: boolean) {
      jest.mocked(useIsFocused).mockReturnValue(isFocused);
      renderedNotes.length = 0;
      await rerender(undefined);
    },
    async changeNote() {
      renderedNotes.length = 0;
      await act(() => store.saveRecords({ entries: [{ ...entry, note: 'new' }] }));
    },
  };
}

it('returns a change in a later render than useStoreState', async () => {
  const { renderedNotes, changeNote } = await renderNoteHook({ hasDirectSubscription: true });

  await changeNote();

  expect([...new Set(renderedNotes)]).toEqual(['old', 'new']);
});

it('does not render while the screen is not focused', async () => {
  const { renderedNotes, setFocus, changeNote } = await renderNoteHook();
  await setFocus(false);

  await changeNote();

  expect(renderedNotes).toEqual([]);
});

it('returns no outdated value when the screen regains the focus', async () => {
  const { renderedNotes, setFocus, changeNote } = await renderNoteHook();
  await setFocus(false);
  await changeNote();

  await setFocus(true);

  expect([...new Set(renderedNotes)]).toEqual(['new']);
});
