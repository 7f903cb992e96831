import { StyleSheet } from 'react-native';
import { space } from '../../config/theme';
import { useRead } from '../../hooks/useRead';
import { send } from '../../stores/register';
import { Badge, Button, Loaded, Notice, notify, Row, Sheet, useAction, useLanguage } from '../ui';
import UndoSteps from './UndoSteps';
import { PATIENCE_MS } from './useImport';

// Says what undoing an import will remove and what will stay. The server does that, or refuses if it no longer can.
const UndoSheet = ({ id, kind, onUndone, onClose }) => {
  const { t, format } = useLanguage();
  const query = useRead('/imports/:id/undo', { id }, { gcTime: 0, staleTime: 0 });

  const [undo, isUndoing] = useAction(async () => {
    const config = { params: { plan: query.data.plan }, timeout: PATIENCE_MS };
    const { removed } = await send('delete', `/imports/${id}`, undefined, config).catch((refusal) => {
      if (refusal.code === 'undo_changed') query.refetch();
      throw refusal;
    });
    onClose();
    onUndone?.();
    if (removed > 0) notify.success(t(`imports.${kind}.undone`, { count: removed, number: format.number(removed) }));
  });

  const footer = (
    <>
      <Button variant="outline" label={t('imports.undo.keep')} onPress={onClose} />
      <Button
        variant="danger"
        label={t('imports.undo.confirm')}
        disabled={!query.data}
        loading={isUndoing}
        onPress={undo}
      />
    </>
  );

  return (
    <Sheet title={t('imports.undo.title')} footer={footer} onClose={onClose}>
      <Loaded query={query}>
        {({ counts, going, kept, keptReports }) => (
          <>
            {going.length === 0 && <Notice tone="warning" message={t('imports.undo.nothingGoes')} />}
            {keptReports > 0 && (
              <Notice tone="warning" message={t('proof.impact.keptReports', { count: keptReports })} />
            )}
            <UndoSteps title={t('imports.undo.going')} steps={going}>
              <Row style={styles.counts}>
                {Object.entries(counts).map(([sort, count]) => (
                  <Badge
                    key={sort}
                    tone="danger"
                    label={t(`imports.undo.count.${sort}`, { number: format.number(count) })}
                  />
                ))}
              </Row>
            </UndoSteps>
            <UndoSteps title={format.parts(t('imports.undo.staying'), format.number(kept.length))} steps={kept} />
            {kept.length === 0 && going.length > 0 && (
              <Notice tone="neutral" message={t('imports.undo.nothingStays')} />
            )}
          </>
        )}
      </Loaded>
    </Sheet>
  );
};

const styles = StyleSheet.create({ counts: { paddingHorizontal: space.lg, paddingBottom: space.md } });

export default UndoSheet;
