import { useMemo, useRef, useState } from 'react';
import type { PayBasis, PayChange } from '../../../domain/payroll/payrollYear';
import { useCalculatorSchemas } from '../../../hooks/useCalculatorSchemas';
import { parseField } from '../../../i18n/fieldSchemas';

/** Mid-year raises come in July and bonuses in December. */
const DEFAULT_MONTHS = { raise: 7, bonus: 12 };

interface PayChangeDraft extends Pick<PayChange, 'kind' | 'month'> {
  id: number;
  basis: PayBasis;
  amountText: string;
}

export type PayChangeForm = ReturnType<typeof usePayChanges>;

/** The raises and bonuses being edited. Each `basis` has its own, so a gross is never read as a net. */
export function usePayChanges(basis: PayBasis) {
  const schemas = useCalculatorSchemas();
  const nextIdRef = useRef(0);
  const [allDrafts, setAllDrafts] = useState<PayChangeDraft[]>([]);

  const { drafts, changes } = useMemo(() => {
    const parsedDrafts = allDrafts
      .filter((draft) => draft.basis === basis)
      .map((draft) => ({ ...draft, ...parseField(schemas.amount, draft.amountText) }));
    return {
      drafts: parsedDrafts,
      changes: parsedDrafts.flatMap(({ kind, month, value }) =>
        value === null ? [] : [{ kind, month, kurus: value }],
      ),
    };
  }, [allDrafts, basis, schemas]);

  return {
    basis,
    drafts,
    changes,
    addDraft(kind: PayChange['kind']) {
      const id = nextIdRef.current++;
      setAllDrafts((list) => [
        ...list,
        { id, basis, kind, month: DEFAULT_MONTHS[kind], amountText: '' },
      ]);
    },
    updateDraft(id: number, fields: Partial<Pick<PayChangeDraft, 'month' | 'amountText'>>) {
      setAllDrafts((list) =>
        list.map((draft) => (draft.id === id ? { ...draft, ...fields } : draft)),
      );
    },
    removeDraft(id: number) {
      setAllDrafts((list) => list.filter((draft) => draft.id !== id));
    },
  };
}
