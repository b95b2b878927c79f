import { listCustomFieldsOptions, type CustomEntity, type CustomFieldRead } from '@/api/generated';
import { useRead, type ReadState } from '@/offline/read-state';
import { prefetchRead } from '@/offline/working-set';
import { useCompanyPath, type Member } from '@/stores/membership';

export function useCustomFieldList(entity: CustomEntity): ReadState<CustomFieldRead[]> {
  const state = useRead(listCustomFieldsOptions({ path: useCompanyPath() }));
  return { ...state, data: state.data?.items.filter((field) => field.entity === entity) };
}

export function useCustomFields(entity: CustomEntity): CustomFieldRead[] {
  return useCustomFieldList(entity).data ?? [];
}

export function useHasRequiredCustomField(entity: CustomEntity): boolean {
  return useCustomFields(entity).some((field) => field.required);
}

export function prefetchCustomFields({ companyId }: Member): Promise<void> {
  return prefetchRead(listCustomFieldsOptions({ path: { companyId } }));
}
