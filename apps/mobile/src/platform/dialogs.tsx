import { Alert } from 'react-native'

export interface Question {
  title: string
  message: string
  yes: string
  no?: string
  destructive?: boolean
}

export const confirm = ({ title, message, yes, no = 'Cancel', destructive }: Question) =>
  new Promise<boolean>((resolve) =>
    Alert.alert(
      title,
      message,
      [
        { text: no, style: 'cancel', onPress: () => resolve(false) },
        { text: yes, style: destructive ? 'destructive' : 'default', onPress: () => resolve(true) },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    ),
  )

/** The system draws dialogs on a phone. */
export const DialogHost = () => null
