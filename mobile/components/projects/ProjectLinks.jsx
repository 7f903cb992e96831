import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { useReference } from '../../hooks/useReference';
import { referenceOptions } from '../places/referenceOptions';
import { ActionRow, Grid, Rows, useLanguage } from '../ui';

// A way to each project's progress table. A programme with no project sees nothing.
const ProjectLinks = () => {
  const { t, format } = useLanguage();
  const reference = useReference();
  if (reference.projects.length === 0) return null;

  return (
    <Grid columns={1} wideColumns={2}>
      {referenceOptions(reference, reference.projects).map(({ value: id, label }) => (
        <Rows key={id} style={styles.link}>
          <ActionRow
            icon="flag-outline"
            title={label}
            note={format.parts(t('projects.progress'), reference.find(id).funder)}
            onPress={() => router.push(`/reports/projects/${id}`)}
          />
        </Rows>
      ))}
    </Grid>
  );
};

const styles = StyleSheet.create({ link: { flexGrow: 1, justifyContent: 'center' } });

export default ProjectLinks;
