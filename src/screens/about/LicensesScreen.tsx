import { t } from 'i18next'
import { type ReactNode, useState } from 'react'
import licenses from '@/assets/licenses.json'
import { AppText } from '@/components/AppText'
import { BottomSheet } from '@/components/BottomSheet'
import { GroupedList } from '@/components/GroupedList'
import { NavigationRow } from '@/components/NavigationRow'
import { PaddedStack } from '@/components/PaddedStack'
import { TopBar } from '@/components/TopBar'
import { Screen } from '@/screens/shared/Screen'

type LicenseNotice = { name: string; license: string; text: string }

export default function LicensesScreen(): ReactNode {
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null)

  return (
    <Screen>
      <TopBar title={t('about.licenses')} />
      <GroupedList<LicenseNotice>
        groups={[
          { title: t('about.fonts'), items: licenses.fonts },
          { title: t('about.libraries'), items: licenses.libraries },
        ]}
        getKey={({ name }) => name}
        renderRow={(notice) => (
          <NavigationRow
            label={notice.name}
            onPress={() => setOpenNotice(notice)}
          />
        )}
      />
      {openNotice && (
        <BottomSheet
          title={openNotice.name}
          subtitle={openNotice.license}
          onDismiss={() => setOpenNotice(null)}
        >
          <PaddedStack>
            <AppText variant="caption">{openNotice.text}</AppText>
          </PaddedStack>
        </BottomSheet>
      )}
    </Screen>
  )
}
