import { liveFields } from '@turnlark/rules/fields';
import { LIMITS } from '@turnlark/rules/limits';
import type { FieldDef } from '@turnlark/rules/types/location';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AddLine from 'react-native-remix-icon/src/icons/AddLine';
import InformationLine from 'react-native-remix-icon/src/icons/InformationLine';
import SurveyLine from 'react-native-remix-icon/src/icons/SurveyLine';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/services/ServicesContext';
import { themedStyles } from '@/theme/themedStyles';
import type { SettingsEdit } from '../changedSettings';
import { SettingsForm, type TopicProps } from '../SettingsForm';
import { useList } from '../useList';
import { FieldCard } from './FieldCard';
import { FieldEditor } from './FieldEditor';
import { FieldsPreview } from './FieldsPreview';

interface Draft {
  fields: FieldDef[];
}

export function FieldsScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <SettingsForm
      title={t('fields.title')}
      draftOf={(location) => ({ fields: liveFields(location) })}
    >
      {({ control }, location) => <FieldList control={control} saved={liveFields(location)} />}
    </SettingsForm>
  );
}

function FieldList({ control, saved }: TopicProps<Draft> & { saved: FieldDef[] }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('settings', { keyPrefix: 'fields' });
  const { newId } = useServices();
  const { items, ...list } = useList<FieldDef, Draft, SettingsEdit>({ control, name: 'fields' });
  const [openId, setOpenId] = useState<string>();
  const deleted = saved.filter(({ id }) => !items.some((field) => field.id === id));

  function add(): void {
    const id = newId();
    list.add({ id, label: '', type: 'text', options: [], required: false, archived: false });
    setOpenId(id);
  }

  const addButton = <Button icon={AddLine} label={t('add')} variant="outline" onPress={add} />;
  const deletedNote = deleted.length > 0 && (
    <Notice
      tone="warning"
      message={t('deleted', { labels: deleted.map(({ label }) => label).join(', ') })}
    />
  );
  if (items.length === 0) {
    return (
      <>
        {deletedNote}
        <EmptyState icon={SurveyLine} message={t('empty')}>
          {addButton}
        </EmptyState>
      </>
    );
  }
  return (
    <>
      <View role="list" style={styles.list}>
        {items.map((field, index) => (
          <FieldCard
            key={field.id}
            field={field}
            isFirst={index === 0}
            isLast={index === items.length - 1}
            open={field.id === openId || list.errorsAt(index) !== undefined}
            onToggle={() => setOpenId(field.id === openId ? undefined : field.id)}
            onMove={(by) => list.move(index, index + by)}
          >
            <FieldEditor
              field={field}
              savedType={saved.find(({ id }) => id === field.id)?.type}
              errors={list.errorsAt(index)}
              faultRef={list.faultRefAt(index)}
              onChange={(changes) => {
                // A card that an error opened must not shut as soon as it is put right.
                setOpenId(field.id);
                list.change(index, changes);
              }}
              onDelete={() => list.remove(index)}
            />
          </FieldCard>
        ))}
      </View>
      {list.error !== undefined && <Notice message={list.error} />}
      {deletedNote}
      {items.length < LIMITS.fields ? (
        addButton
      ) : (
        <Notice tone="neutral" icon={InformationLine} message={t('full', { max: LIMITS.fields })} />
      )}
      <FieldsPreview fields={items} />
    </>
  );
}

const useStyles = themedStyles(({ space }) => ({ list: { gap: space.sm } }));
