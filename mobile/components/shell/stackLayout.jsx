// A phone stacks screens itself.
export const stackLayout = undefined;
