import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCORED_FIGURES } from '../../../common/rules/periodReport.js';
import { space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import { Badge, Text, useLanguage } from '../ui';

/** The `card` and `columns` of the list behind a `figure`. Someone who took several courses has a line for each. */
export const useNameLayouts = (figure) => {
  const { t, format } = useLanguage();
  const { nameOf } = useReference();

  return useMemo(() => {
    // In a narrow column, a day stays with its month.
    const datesOf = ({ startDate, endDate }) => format.dateRange(startDate, endDate).replace(/(\d) /g, '$1\u00a0');
    const daysOf = ({ daysPresent: days, sessions }) => days !== undefined && t('proof.daysOf', { days, sessions });
    const isScored = SCORED_FIGURES.includes(figure);
    const scoresOf = ({ scoreBefore, scoreAfter }) =>
      isScored && t('proof.scoresOf', { before: format.score(scoreBefore), after: format.score(scoreAfter) });
    const papersOf = ({ signedSheets, certificate, imported }) => [
      signedSheets > 0 && t('proof.sheetCount', { count: signedSheets }),
      certificate && t('proof.certificate'),
      imported && t('proof.imported'),
    ];
    const allPapers = ({ documents = [], course }) =>
      format.parts(...papersOf(course), ...documents.map((kind) => t(`documentKind.${kind}`))) || null;
    const column = (key, flex, render) => ({ key, title: t(key), flex, render });
    const isOfPeople = figure !== 'coursesHeld';

    const columns = [
      column('proof.number', 0.4, ({ number, isFirst }) => (isFirst ? format.number(number) : '')),
      isOfPeople && column('field.name', 2, ({ fullName, isFirst }) => (isFirst ? fullName : '')),
      column('field.village', 1.2, ({ villageId, isFirst }) => (isFirst ? nameOf(villageId) : '')),
      column('field.course', 2.2, ({ course }) => course.courseTitle),
      column('field.dates', 1.6, ({ course }) => datesOf(course)),
      isOfPeople && column('proof.daysPresent', 1, ({ course }) => daysOf(course)),
      isScored && column('proof.scores', 1.2, ({ course }) => scoresOf(course)),
      figure === 'personDays' && column('proof.counted', 0.8, ({ counted }) => format.number(counted)),
      column('proof.papers', 1.8, allPapers),
    ];

    const card = (line) => ({
      title: line.fullName ?? line.courseTitle,
      avatar: line.fullName,
      note: format.parts(
        nameOf(line.villageId),
        line.birthYear && String(line.birthYear),
        ...(line.documents ?? []).map((kind) => t(`documentKind.${kind}`)),
      ),
      end: figure === 'personDays' && <Badge label={format.number(line.counted)} />,
      // On one line, a year would wrap away from its date and run into the days present.
      body: line.courses.map((course) => (
        <View key={course.courseId} style={styles.course}>
          {isOfPeople && <Text variant="caption">{course.courseTitle}</Text>}
          {[datesOf(course), format.parts(daysOf(course), scoresOf(course), ...papersOf(course))]
            .filter(Boolean)
            .map((text) => (
              <Text key={text} variant="caption" tone="quiet">
                {text}
              </Text>
            ))}
        </View>
      )),
    });
    return { card, columns: columns.filter(Boolean) };
  }, [figure, format, nameOf, t]);
};

const styles = StyleSheet.create({ course: { marginTop: space.xs } });
