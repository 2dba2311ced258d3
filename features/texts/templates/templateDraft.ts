import { locationEditSchema } from '@turnlark/rules/schemas/location';
import { problem } from '@turnlark/rules/schemas/parts';
import { messageSchema } from '@turnlark/rules/schemas/texts';
import { defaultTemplate, wordingOf } from '@turnlark/rules/texts/templates';
import type { Location } from '@turnlark/rules/types/location';
import type { TemplateKind } from '@turnlark/rules/types/message';
import { boolean, mixed, reach, type InferType, type NumberSchema } from 'yup';
import type { SettingsEdit } from '@/features/settings/changedSettings';
import type { TopicProps } from '@/features/settings/SettingsForm';
import { isAutomatic, isOn, triggerOf, TRIGGERS } from './triggers';

export interface TemplateDraft {
  kind: TemplateKind;
  body: string;
  isOn: boolean;
  trigger: string;
}

type CleanTemplate = InferType<typeof templateDraftSchema>;

export interface TemplateProps<Kind = TemplateKind> extends TopicProps<
  TemplateDraft,
  CleanTemplate
> {
  kind: Kind;
}

export function templateDraftOf(kind: TemplateKind, location: Location): TemplateDraft {
  return {
    kind,
    body: wordingOf(kind, location),
    isOn: isOn(kind, location),
    trigger: isAutomatic(kind) ? String(triggerOf(kind, location) ?? TRIGGERS[kind].usual) : '',
  };
}

export const templateDraftSchema = messageSchema.shape({
  kind: mixed<TemplateKind>().defined(),
  isOn: boolean().defined(),
  // A trigger that is switched off is out of sight, where an error could not be put right.
  trigger: mixed<number>().when(['kind', 'isOn'], ([kind, on], unchecked) => {
    if (!on || !isAutomatic(kind)) return unchecked;
    const setting = reach(locationEditSchema, TRIGGERS[kind].setting) as NumberSchema;
    return setting.required(problem('required'));
  }),
});

export function toTemplateEdit(
  { kind, ...clean }: CleanTemplate,
  location: Location,
): SettingsEdit {
  // The default is never stored, so that the location gets later improvements to it.
  const templates = { [kind]: clean.body === defaultTemplate(kind, location) ? null : clean.body };
  if (!isAutomatic(kind)) return { templates };
  const { setting, off } = TRIGGERS[kind];
  return { templates, [setting]: clean.isOn ? clean.trigger : off };
}
