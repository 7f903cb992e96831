// Short, since each typed letter reads a page.
const PAGE_SIZE = 21;

/** The route and params that read the list of students. */
export const studentListOf = (filters) => ['/students', { ...filters, pageSize: PAGE_SIZE }];
