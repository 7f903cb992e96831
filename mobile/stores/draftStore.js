const drafts = new Map();

export const loadDraft = async (name) => drafts.get(name);

export const keepDraft = async (name, value) => drafts.set(name, value);

export const dropDraft = async (name) => drafts.delete(name);
