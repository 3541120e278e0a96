/** Something that a message offers to do. */
export interface Action {
  label: string;
  onPress: () => void;
}
