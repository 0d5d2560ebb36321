import { useEffect, useState } from 'react';
import { useServices } from '../../../context/ServicesContext';
import type { Product } from '../../../domain/premium/products';

interface StoreProducts {
  status: 'loading' | 'ready' | 'unreachable';
  products: Product[];
}

const LOADING: StoreProducts = { status: 'loading', products: [] };

/** A store that offers no product counts as unreachable. */
export function useStoreProducts(): StoreProducts & { reloadProducts(): void } {
  const { billing } = useServices();
  const [state, setState] = useState(LOADING);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) return;
    void billing
      .getProducts()
      .catch(() => [])
      .then((products) =>
        setState({ status: products.length > 0 ? 'ready' : 'unreachable', products }),
      );
  }, [billing, isLoading]);

  return { ...state, reloadProducts: () => setState(LOADING) };
}
