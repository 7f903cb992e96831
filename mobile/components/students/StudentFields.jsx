import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useReference } from '../../hooks/useReference';
import LikelyMatches from '../duplicates/LikelyMatches';
import { referenceOptions } from '../places/referenceOptions';
import VillageField from '../places/VillageField';
import AnswerFields from '../questions/AnswerFields';
import { ChoiceField, Columns, FormField, SelectField, useLanguage } from '../ui';
import BirthField from './BirthField';
import CooperativeField from './CooperativeField';
import { genderOptions } from './genderOptions';

// The inputs of a `useStudentEditor`, to go in a Form. What changes from one person to the next comes first.
const StudentFields = ({ form: { control, getFieldState, setFocus, trigger }, autoFocus, studentId, onPickMatch }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const villageId = useWatch({ control, name: 'villageId' });
  const hasBirth = useWatch({ control, name: 'birthDate', compute: Boolean });
  const goOnToBirth = !hasBirth && { enterKeyHint: 'next', onSubmitEditing: () => setFocus('birthDate') };
  const specialty = {
    as: SelectField,
    options: referenceOptions(reference, reference.specialties),
    // The two must differ, and changing either can put that right.
    onChange: () => getFieldState('extraSpecialtyId').invalid && trigger('extraSpecialtyId'),
  };
  const field = (name, label, props) => <FormField control={control} name={name} label={t(label)} {...props} />;

  return (
    <>
      {field('fullName', 'field.fullName', {
        ...goOnToBirth,
        autoFocus,
        autoCapitalize: 'words',
        autoCorrect: false,
        autoComplete: 'off',
      })}
      <Columns
        start={field('gender', 'field.gender', { as: ChoiceField, options: genderOptions(t) })}
        end={field('birthDate', 'students.birth', { as: BirthField })}
      />
      <LikelyMatches control={control} studentId={studentId} onPick={onPickMatch} />
      <Columns
        start={field('villageId', 'field.village', { as: VillageField })}
        end={field('cooperativeId', 'field.cooperative', { as: CooperativeField, villageId })}
      />
      <Columns
        start={field('specialtyId', 'field.mainSpecialty', specialty)}
        end={field('extraSpecialtyId', 'field.extraSpecialty', {
          ...specialty,
          optional: true,
          placeholder: t('students.noExtraSpecialty'),
        })}
      />
      <LikelyMatches byNumber control={control} studentId={studentId} onPick={onPickMatch} />
      <Columns
        start={field('nationalId', 'field.nationalId', {
          optional: true,
          autoCapitalize: 'characters',
          autoCorrect: false,
          autoComplete: 'off',
        })}
        end={field('phone', 'field.phone', { optional: true, keypad: 'tel', autoComplete: 'off' })}
      />
      <AnswerFields control={control} about="student" />
    </>
  );
};

export default memo(StudentFields);
