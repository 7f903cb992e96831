export const items = new Map();

export const getItemAsync = async (name) => items.get(name) ?? null;
export const setItemAsync = async (name, value) => void items.set(name, value);
export const deleteItemAsync = async (name) => void items.delete(name);
