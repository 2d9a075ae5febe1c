import { Pressable, StyleSheet } from 'react-native';

/** The base of every control: a Pressable with a role and pressed and disabled states. */
export function Touchable({ role = 'button', label, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.55 },
});
