import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { toast } from '../../hooks/core/toast';
import { type AppForm, useAppForm } from '../../hooks/core/useAppForm';
import { useNavigation } from '../../hooks/core/useNavigation';
import { useViewer } from '../../hooks/core/useViewer';
import { useRequestActions } from '../../hooks/prescriptions/useRequestActions';
import { useDaysSupply } from '../../hooks/requests/useDaysSupply';
import { useCreateRequest, useEditRequest } from '../../hooks/requests/useRequests';
import { type SeriesEdit, useSeriesEdit } from '../../hooks/requests/useSeriesEdit';
import type { User } from '../../models/accounts/user';
import { formatCount } from '../../models/common/formats';
import { daysSupplyOf } from '../../models/drugs/dosing';
import type { PastPrescription } from '../../models/drugs/history';
import type { Prescription } from '../../models/prescriptions/prescription';
import { isLaterMonth } from '../../models/prescriptions/series';
import {
  copyOf,
  draftOf,
  type FormDraft,
  requestFormSchema,
  type RequestValues,
  startingValues,
} from '../../models/requests/requestForm';
import { requestFields, type RequestInput } from '../../models/requests/requestInput';
import type { PrescribingContext, Renewal } from '../../models/requests/views';

export interface RequestFormOptions {
  context: PrescribingContext;
  prescribers: User[];
  renewal?: Renewal;
  editing?: PastPrescription;
  /** A rejected or withdrawn request to start from. */
  copying?: Prescription;
}

/** What each part of the form works with. */
export interface RequestFormState {
  form: AppForm<RequestValues, RequestInput>;
  values: Partial<RequestValues>;
  draft: FormDraft;
  context: PrescribingContext;
  /** Sets several fields, as if they had been typed. */
  fill: (values: Partial<RequestValues>) => void;
  /** The request being edited has been changed by someone else since the form opened. */
  outdated: boolean;
  series: SeriesEdit;
  /** How many later months of its series are waiting or signed. */
  laterMonths: number;
}

export function useRequestForm({
  context,
  prescribers,
  renewal,
  editing,
  copying,
}: RequestFormOptions): RequestFormState {
  const { me } = useViewer();
  const navigation = useNavigation();
  const create = useCreateRequest();
  const edit = useEditRequest();
  const { markHandled } = useRequestActions();
  const [opened] = useState(editing);
  const series = useSeriesEdit(editing, context.history);
  const laterMonths = context.history.filter((month) => editing && isLaterMonth(month, editing)).length;
  const [defaultValues] = useState(() =>
    editing
      ? { ...requestFields.parse(editing), patient_id: editing.patient_id }
      : startingValues(
          // A copy keeps its own pharmacy.
          copying ? { ...context, default_pharmacy: null } : context,
          prescribers.map(({ id }) => id),
          me.id,
          copying ? copyOf(copying, context.today) : renewal?.values,
        ),
  );

  const form = useAppForm({
    schema: useMemo(() => requestFormSchema(context, editing), [context, editing]),
    defaultValues,
    async save(request, id) {
      if (!opened) return { ...(await create.mutateAsync({ body: { ...request, id } })), left: 0 };
      const also = series.also(request);
      const body = { ...requestFields.parse(request), version: opened.version, also };
      return {
        ...(await edit.mutateAsync({ params: { id: opened.id }, body })),
        left: laterMonths - also.length,
      };
    },
    onSaved: ({ id, provider_id, left }) => {
      if (copying?.needs_attention) markHandled.mutate({ params: { id: copying.id } });
      if (!opened && provider_id === me.id) return navigation.replace(`request/${id}`);
      const signer = prescribers.find((user) => user.id === provider_id)?.full_name ?? 'the prescriber';
      const unchanged = left > 0 ? `. ${formatCount(left, 'later prescription')} did not change.` : '';
      toast(opened ? `Request updated${unchanged}` : `Sent to ${signer} to sign`);
      navigation.back();
    },
  });
  useDaysSupply(form, (typed) => {
    const draft = draftOf(typed, context);
    return daysSupplyOf(draft, draft.quantity);
  });

  const values = useWatch({ control: form.control });
  return {
    form,
    values,
    context,
    series,
    laterMonths,
    draft: draftOf(values, context, editing),
    outdated: editing?.version !== opened?.version && !form.formState.isSubmitSuccessful,
    fill: (given) => {
      const options = { shouldDirty: true, shouldValidate: form.formState.isSubmitted };
      for (const [name, value] of Object.entries(given))
        form.setValue(name as keyof RequestValues, value, options);
    },
  };
}
