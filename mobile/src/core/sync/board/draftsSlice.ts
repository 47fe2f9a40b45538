import {createSlice, type PayloadAction} from '@reduxjs/toolkit';

export interface Draft {
  kind: 'message' | 'note';
  text: string;
  replyToItemId: string | null;
}

export const EMPTY_DRAFT: Draft = {
  kind: 'message',
  text: '',
  replyToItemId: null,
};

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, Draft>,
  reducers: {
    setDraft(
      state,
      {payload}: PayloadAction<{collaborationId: string; draft: Draft}>,
    ) {
      state[payload.collaborationId] = payload.draft;
    },
  },
  selectors: {
    selectDraft: (state, collaborationId: string) =>
      state[collaborationId] ?? EMPTY_DRAFT,
    selectHasDraftText: state =>
      Object.values(state).some(draft => draft.text.trim() !== ''),
  },
});

export const {setDraft} = draftsSlice.actions;
export const {selectDraft, selectHasDraftText} = draftsSlice.selectors;
