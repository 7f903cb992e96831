import { TEACHER_ROLES } from '../../../common/rules/teachers.js';

export const roleOptions = (t) => TEACHER_ROLES.map((value) => ({ value, label: t(`teacherRole.${value}`) }));
