import { Children, Fragment, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from './Card'
import { Divider } from './Divider'
import { SectionLabel } from './SectionLabel'

type CardGroupProps = { title?: string; children: ReactNode }

/** A card of rows with dividers between them. */
export function CardGroup({ title, children }: CardGroupProps): ReactNode {
  return (
    <View>
      {title !== undefined && <SectionLabel text={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
})
