import { parseAmount, sameTariff, type AmountFault, type Tariff } from '@farm/shared';
import type { RateRecord } from '@farm/shared/contracts';
import { useState } from 'react';

type Part = keyof Tariff;

/** The rate that an edit replaces, or null where there is none. */
export type Base = (Tariff & { id: string }) | null;

interface Draft {
  base: Base;
  texts: Record<Part, string>;
}

export interface RateForm extends Draft {
  /** Null until both amounts can be read. */
  tariff: Tariff | null;
  isChanged: boolean;
  faultOf: (part: Part) => AmountFault | null;
  type: (part: Part, text: string) => void;
  /** Keeps what was typed, now that the verifier has been shown a newer rate. */
  rebase: (base: Base) => void;
}

function draftOf(newest: RateRecord | undefined): Draft {
  const base = newest?.tariff ? { id: newest.id, ...newest.tariff } : null;
  return {
    base,
    texts: { pricePerUnit: `${base?.pricePerUnit ?? ''}`, minCharge: `${base?.minCharge ?? ''}` },
  };
}

/** Follows the server's rate until the first keystroke, which fixes the rate being replaced. */
export function useRateForm(newest: RateRecord | undefined): RateForm {
  const [edited, setEdited] = useState<Draft | null>(null);
  const { base, texts } = edited ?? draftOf(newest);
  const amounts = {
    pricePerUnit: parseAmount(texts.pricePerUnit, 'pricePerUnit'),
    minCharge: parseAmount(texts.minCharge, 'minCharge'),
  };
  const { pricePerUnit, minCharge } = amounts;
  const isRead = typeof pricePerUnit === 'number' && typeof minCharge === 'number';
  const tariff = isRead ? { pricePerUnit, minCharge } : null;
  return {
    base,
    texts,
    tariff,
    isChanged: edited !== null && !(base && tariff && sameTariff(base, tariff)),
    faultOf: (part) => {
      const amount = amounts[part];
      return typeof amount === 'number' ? null : amount;
    },
    type: (part, text) => setEdited({ base, texts: { ...texts, [part]: text } }),
    rebase: (newer) => setEdited((draft) => draft && { ...draft, base: newer }),
  };
}
