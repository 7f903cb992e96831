import { useState } from 'react';
import { columnLetter } from '../../../common/rules/imports.js';
import { ActionRow, Button, Tabs, Text, useLanguage } from '../ui';
import LongRows from './LongRows';
import RowGroup from './RowGroup';

// Every row of the file under what becomes of it, and every column that is not read. `onOpen` makes them mendable.
const RowTabs = ({ flow, groups, columns = [], onOpen, onOpenColumns }) => {
  const { t, format } = useLanguage();
  const [chosen, setChosen] = useState(null);
  const { kind, downloadFailed, isDownloading } = flow;
  const unread = columns
    .map((column, index) => ({ ...column, index }))
    .filter(({ field, example }) => !field && example);

  // Rows that need a decision come before those that don't.
  const groupsOf = (outcome) =>
    groups
      .filter((group) => group.outcome === outcome)
      .sort((a, b) => (b.reason === 'differs') - (a.reason === 'differs'));
  const known = groupsOf('known').reduce((sum, { count }) => sum + count, 0);
  const tabs = [
    { value: 'failed', label: t('imports.toFix'), intro: `intro.${onOpen ? 'failed' : 'failedBefore'}` },
    { value: 'new', label: t('imports.toAdd'), intro: 'intro.new' },
    { value: 'known', label: t(`imports.${kind}.existing`, { count: known }), intro: `${kind}.skipped` },
    { value: 'leftOut', label: t('imports.leftOut'), intro: onOpen && 'intro.leftOut' },
  ].filter(({ value }) => groupsOf(value).length > 0 || (value === 'leftOut' && unread.length > 0));
  const tab = tabs.find(({ value }) => value === chosen) ?? tabs[0];
  if (!tab) return null;

  const renderColumn = ({ index, heading, example, reason }) => (
    <ActionRow
      key={index}
      title={heading || t('imports.columns.column', { letter: columnLetter(index) })}
      note={format.parts(t(`imports.columns.reason.${reason}`), example)}
      onPress={onOpenColumns}
    />
  );

  return (
    <>
      {tabs.length > 1 && <Tabs options={tabs} value={tab.value} onChange={setChosen} />}
      {tab.intro && (
        <Text variant="note" tone="quiet">
          {t(`imports.${tab.intro}`)}
        </Text>
      )}
      {groupsOf(tab.value).map((group) => (
        <RowGroup key={group.key} flow={flow} group={group} onOpen={onOpen} />
      ))}
      {tab.value === 'leftOut' && unread.length > 0 && (
        <LongRows title={t('imports.columns.unreadTitle')} items={unread} renderItem={renderColumn} />
      )}
      {tab.value === 'failed' && (
        <Button
          variant="outline"
          icon="download-outline"
          label={t('imports.downloadFailed')}
          loading={isDownloading}
          onPress={downloadFailed}
        />
      )}
    </>
  );
};

export default RowTabs;
