// A phone gets its new versions by installing them.
const UpdateNotice = () => null;

export default UpdateNotice;
