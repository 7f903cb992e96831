import { progressDefinitions } from '../../../common/locales/progressWording.js';
import Definitions from '../reports/Definitions';
import { useLanguage } from '../ui';
import IndicatorCard from './IndicatorCard';

// A project's indicators, current or kept, and what they mean.
const ProgressTable = ({ progress, ...handlers }) => (
  <>
    {progress.items.map((item) => (
      <IndicatorCard key={item.indicatorId} progress={progress} item={item} {...handlers} />
    ))}
    <Definitions items={progressDefinitions(progress, useLanguage())} />
  </>
);

export default ProgressTable;
