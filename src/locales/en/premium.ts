export const premium = {
  title: 'Premium',
  headline: 'Take your recordings with you',
  benefits: {
    download: {
      title: 'Download any recording',
      detail: 'Straight from your receiver, in full quality',
    },
    offline: { title: 'Watch offline', detail: 'On the train, on the plane, on holiday' },
    keep: { title: 'Yours to keep', detail: 'Downloads stay playable if Premium ends' },
  },
  productName: 'Sidetuner Premium',
  offlineDownloads: 'Offline downloads',
  loadingPrice: 'Loading the price',
  buy: 'Buy',
  restore: 'Restore',
  outcomes: {
    granted: 'Premium is active',
    notFound: 'No purchase found',
    pending: 'The store has not confirmed the purchase yet',
    purchaseFailed: 'The purchase did not go through. Please try again.',
    restoreFailed: 'Your purchase could not be restored. Please try again.',
    timeout: 'Store not reachable',
    unavailable: 'Store not available',
  },
};
