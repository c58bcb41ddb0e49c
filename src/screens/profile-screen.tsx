import type { ReactElement } from 'react';

import { Screen } from '@/components/screen/screen';
import { ScreenScrollView } from '@/components/screen/screen-scroll-view';
import { TabHeader } from '@/components/screen/tab-header';
import { Section } from '@/components/ui/section';
import { DataSettings } from '@/features/profile/components/data-settings';
import { LegalLinks } from '@/features/profile/components/legal-links';
import { ReminderSettings } from '@/features/profile/components/reminder-settings';
import { ThemePicker } from '@/features/profile/components/theme-picker';
import { SubscriptionCard } from '@/features/subscription/components/subscription-card';

export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Profile" />
      <ScreenScrollView>
        <Section>
          <SubscriptionCard />
        </Section>
        <Section index={1} label="Daily prompt">
          <ReminderSettings />
        </Section>
        <Section index={2} label="Theme">
          <ThemePicker />
        </Section>
        <Section index={3} label="Your writing">
          <DataSettings />
        </Section>
        <Section index={4} label="About">
          <LegalLinks />
        </Section>
      </ScreenScrollView>
    </Screen>
  );
}
