import { router } from 'expo-router';
import { useCan } from '../../hooks/useCan';
import { useReference } from '../../hooks/useReference';
import DownloadRow from '../documents/DownloadRow';
import { hasVillages } from '../places/villageSearch';
import MissingLists from '../students/MissingLists';
import { Button, describeError, Notice, Rows, Text, useLanguage } from '../ui';
import PastImports from './PastImports';
import Stage from './Stage';

// Before a file is chosen, or after one was refused.
const ImportStart = ({ flow: { kind, file, error, choose } }) => {
  const { t } = useLanguage();
  const reference = useReference();
  const mayAddPlaces = useCan('administer');
  const lacksVillages = Boolean(reference.query.data) && !hasVillages(reference);
  const importPlaces = { label: t('imports.regions.title'), onPress: () => router.push('/import/places') };

  return (
    <>
      {error && <Notice tone="danger" title={file.name} message={describeError(error)} />}
      {kind !== 'regions' && lacksVillages && (
        <Notice tone="warning" message={t('imports.placesFirst')} action={mayAddPlaces && importPlaces} />
      )}
      {kind !== 'regions' && !lacksVillages && <MissingLists />}
      <Stage icon="grid-outline" title={t(`imports.${kind}.heading`)} message={t(`imports.${kind}.intro`)}>
        <Button testID="choose-file" icon="push-outline" label={t('imports.choose')} onPress={choose} />
        <Text variant="caption" tone="quiet" center>
          {t('imports.formats')}
        </Text>
      </Stage>
      <Rows>
        <DownloadRow
          icon="download-outline"
          title={t('imports.template')}
          note={t('imports.templateNote')}
          url={`/imports/${kind}/template.xlsx`}
        />
      </Rows>
      <PastImports kind={kind} />
    </>
  );
};

export default ImportStart;
