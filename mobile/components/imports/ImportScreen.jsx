import { router } from 'expo-router';
import RequirePermission from '../accounts/RequirePermission';
import NeedsConnection from '../sync/NeedsConnection';
import { Button, Screen, useLanguage, useLeaveGuard } from '../ui';
import { hasDecisions } from './decisions';
import ImportButton from './ImportButton';
import ImportPreview from './ImportPreview';
import ImportProgress from './ImportProgress';
import ImportResult from './ImportResult';
import ImportStart from './ImportStart';
import { useImport } from './useImport';

const STEPS = { start: ImportStart, progress: ImportProgress, preview: ImportPreview, result: ImportResult };

const stepOf = ({ result, preview, isChecking, isImporting }) => {
  if (result) return 'result';
  if (isImporting || (isChecking && !preview)) return 'progress';
  return preview ? 'preview' : 'start';
};

// Choose a file, check its preview, import it, see the result.
const ImportScreen = ({ kind, permission, listRoute }) => {
  const { t } = useLanguage();
  const flow = useImport(kind);
  const step = stepOf(flow);
  const Step = STEPS[step];
  useLeaveGuard(step === 'preview' && hasDecisions(flow.options));

  const footer =
    (step === 'preview' && <ImportButton flow={flow} />) ||
    (step === 'result' && <Button label={t(`imports.${kind}.open`)} onPress={() => router.dismissTo(listRoute)} />);

  return (
    <RequirePermission permission={permission}>
      {/* The key makes each step start at the top. */}
      <Screen key={step} title={t(`imports.${kind}.title`)} back={listRoute} width="detail" footer={footer}>
        <NeedsConnection />
        <Step flow={flow} />
      </Screen>
    </RequirePermission>
  );
};

export default ImportScreen;
