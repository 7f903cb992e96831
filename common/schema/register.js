import { COUNT, DATE, defineTable, ID, INSTANT, LINE, required, TEXT, WORD } from './defineTable.js';
import { COPIED_TABLES } from './tables.js';

const id = required(ID);
const updatedAt = required(INSTANT);
const ancestry = { stateId: ID, departmentId: ID, municipalityId: ID };
const markCounts = { presentCount: COUNT, absentCount: COUNT, excusedCount: COUNT };
const named = {
  id,
  name: required(LINE),
  nameAr: LINE,
  nameFr: LINE,
  nameEn: LINE,
  uniqueKey: required(LINE),
  nameKey: required(TEXT),
  updatedAt,
};

const TABLES = {
  settings: { columns: { id, value: required(TEXT) } },
  regions: {
    columns: { ...named, level: required(WORD), parentId: ID, ...ancestry },
    indexes: [['parentId', 'uniqueKey']],
  },
  cooperatives: { columns: { ...named, villageId: id, ...ancestry }, indexes: [['villageId']] },
  specialties: { columns: named },
  subjects: { columns: { ...named, specialtyId: id } },
  teachers: {
    columns: {
      id,
      name: required(LINE),
      nameKey: required(LINE),
      gender: required(WORD),
      role: required(WORD),
      phone: WORD,
      specialtyIds: required(TEXT),
      qualifications: required(TEXT),
      qualificationsKey: required(TEXT),
      active: COUNT,
      updatedAt,
    },
  },
  courses: {
    columns: {
      id,
      title: required(LINE),
      nameKey: required(LINE),
      kind: required(WORD),
      specialtyId: id,
      subjectIds: required(TEXT),
      villageId: id,
      ...ancestry,
      startDate: required(DATE),
      endDate: required(DATE),
      capacity: COUNT,
      sessionCount: COUNT,
      headCountFemale: 'integer',
      headCountMale: 'integer',
      archivedAt: INSTANT,
      updatedAt,
    },
    indexes: [['startDate'], ['stateId']],
  },
  courseStaff: {
    columns: { courseId: id, teacherId: id, role: required(WORD) },
    indexes: [['teacherId']],
    clustered: true,
  },
  evaluations: {
    columns: { courseId: id, teacherId: id, id, score: COUNT, comment: required(TEXT), createdBy: ID, updatedAt },
    indexes: [['teacherId']],
  },
  students: {
    columns: {
      id,
      fullName: required(LINE),
      nameKey: required(LINE),
      gender: required(WORD),
      birthDate: required(DATE),
      birthYearOnly: COUNT,
      nationalId: WORD,
      phone: WORD,
      villageId: id,
      ...ancestry,
      cooperativeId: ID,
      specialtyId: id,
      extraSpecialtyId: ID,
      ...markCounts,
      firstPresentEver: DATE,
      createdBy: ID,
      updatedAt,
    },
    indexes: [
      // A name search scans the narrow one. The wide one pages and filters a list without touching the table.
      ['nameKey'],
      ['nameKey', 'id', 'nationalId', 'gender', 'specialtyId', 'extraSpecialtyId'],
      // Not unique: a device shows its unsent student even after a pull brings another with that ID.
      ['nationalId'],
      ['phone'],
      ['villageId'],
      ['cooperativeId'],
      // The dashboard reads these two without touching the table.
      ['specialtyId', 'gender', 'presentCount', 'absentCount'],
      ['stateId', 'specialtyId', 'gender', 'presentCount', 'absentCount'],
    ],
  },
  merges: { columns: { id, studentId: id }, indexes: [['studentId']] },
  documents: {
    columns: {
      studentId: id,
      kind: required(WORD),
      id,
      fileKey: WORD,
      mimeType: required(WORD),
      sizeBytes: COUNT,
      uploadedAt: required(INSTANT),
    },
  },
  certificates: {
    columns: {
      code: required(WORD),
      courseId: id,
      studentId: id,
      facts: required(TEXT),
      issuedAt: required(INSTANT),
      revokedAt: INSTANT,
    },
    indexes: [['courseId'], ['studentId']],
  },
  enrollments: {
    columns: {
      courseId: id,
      studentId: id,
      id: ID,
      enrolledAt: required(INSTANT),
      ...markCounts,
      firstPresentOn: DATE,
      lastPresentOn: DATE,
      scoreBefore: 'double',
      scoreAfter: 'double',
    },
    indexes: [['studentId']],
    clustered: true,
  },
  attendance: {
    columns: {
      courseId: id,
      studentId: id,
      sessionDate: required(DATE),
      id: ID,
      status: required(WORD),
      marked: COUNT,
      updatedAt,
    },
    clustered: true,
  },
};

/**
 * The first migration of both the server and a device. Once released it never changes: add a migration on each side.
 * `stamp` is the number of the write that last touched a row; only the server looks rows up by it.
 */
export const createRegisterTables = async (db, engine, { feedIndexes = false } = {}) => {
  for (const [name, { columns, indexes = [], clustered }] of Object.entries(TABLES)) {
    const { key } = COPIED_TABLES[name];
    await defineTable(db, engine, name, {
      columns: { ...columns, stamp: required('bigint') },
      key,
      clustered,
      indexes: feedIndexes ? [...indexes, ['stamp', ...key]] : indexes,
    });
  }
};
