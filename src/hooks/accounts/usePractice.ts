import { changePractice } from '../../interfaces/contract/practice';
import { useApiMutation, type ApiMutation } from '../core/useApiMutation';

export function useChangePractice(): ApiMutation<typeof changePractice> {
  return useApiMutation(changePractice, { invalidates: ['signin', 'schedule', 'prescriptions'] });
}
