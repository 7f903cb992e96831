import { StyleSheet } from 'react-native';
import { answerField } from '../../../common/records/answers.js';
import { VISIT_OUTCOMES } from '../../../common/rules/outcomes.js';
import { space } from '../../config/theme';
import { useReference } from '../../hooks/useReference';
import AnswerInputs from '../questions/AnswerInputs';
import { Button, ChoiceField, describeError, Field, OptionRow, Row, TextField, useLanguage } from '../ui';

// What a visit found, each part appearing once the one before calls for it. `onChange` gets the fields that changed.
// `taught` holds the ids of the course's subjects, and `faults` an error's code by field.
const VisitFields = ({ visit, taught, gender, faults = {}, onChange, onClear, ...outcomeLabel }) => {
  const { t } = useLanguage();
  const { nameOf } = useReference();
  const { outcome, applying, subjectIds = [], note } = visit;
  const hasNote = typeof note === 'string';
  const errorOf = (field) => faults[field] && describeError({ code: faults[field] });
  const toggle = (id) => (subjectIds.includes(id) ? subjectIds.filter((other) => other !== id) : [...subjectIds, id]);

  return (
    <>
      <ChoiceField
        {...outcomeLabel}
        options={VISIT_OUTCOMES.map((value, index) => ({
          value,
          label: t(`visitOutcome.${value}`),
          across: index < 2 ? 2 : 3,
        }))}
        value={outcome}
        error={errorOf('outcome')}
        onChange={(value) => onChange({ outcome: value })}
      />
      {outcome === 'interviewed' && (
        <>
          <ChoiceField
            label={t(`followUps.uses.${gender}`)}
            options={[true, false].map((value) => ({ value, label: t(value ? 'shell.yes' : 'shell.no') }))}
            value={applying}
            error={errorOf('applying')}
            onChange={(value) => onChange({ applying: value, ...(taught.length === 1 && { subjectIds: taught }) })}
          />
          {applying && taught.length > 1 && (
            <Field optional label={t('followUps.whichSubjects')} error={errorOf('subjectIds')}>
              {taught.map((id) => (
                <OptionRow
                  key={id}
                  multiple
                  label={nameOf(id)}
                  checked={subjectIds.includes(id)}
                  onPress={() => onChange({ subjectIds: toggle(id) })}
                />
              ))}
            </Field>
          )}
          <AnswerInputs
            about="followUp"
            value={visit.answers}
            faultOf={(id) => faults[answerField(id)]}
            onChange={(answers) => onChange({ answers })}
          />
        </>
      )}
      {hasNote && (
        <TextField
          autoFocus={!note}
          optional
          multiline
          label={t('field.note')}
          value={note}
          error={errorOf('note')}
          onChange={(value) => onChange({ note: value })}
        />
      )}
      {Boolean(outcome) && (
        <Row spread style={styles.more}>
          {!hasNote && <Button variant="text" label={t('followUps.addNote')} onPress={() => onChange({ note: '' })} />}
          {onClear && <Button variant="text" label={t('actions.clear')} onPress={onClear} />}
        </Row>
      )}
    </>
  );
};

const styles = StyleSheet.create({ more: { marginHorizontal: -space.md, marginBottom: -space.sm } });

export default VisitFields;
