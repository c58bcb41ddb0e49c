import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { ScreenFooter } from '@/components/screen/screen-footer';
import { StackHeader } from '@/components/screen/stack-header';
import { Text } from '@/components/ui/text';
import { PaywallAction } from '@/features/subscription/components/paywall-action';
import { PaywallBody } from '@/features/subscription/components/paywall-body';
import { PaywallLinks } from '@/features/subscription/components/paywall-links';
import { usePaywall } from '@/features/subscription/hooks/use-paywall';
import type { RootScreenProps } from '@/navigation/routes';

export function PaywallScreen({ route }: RootScreenProps<'Paywall'>): ReactElement {
  const paywall = usePaywall(route.params);
  return (
    <Screen>
      <StackHeader isModal title="Irongall Premium" />
      <PaywallBody paywall={paywall} />
      <ScreenFooter>
        <PaywallAction paywall={paywall} />
        <Text variant="footnote" tone="muted" maxFontSizeMultiplier={1.4} className="text-center">
          {paywall.renewalTerms}
        </Text>
        <PaywallLinks actions={paywall.actions} />
      </ScreenFooter>
    </Screen>
  );
}
