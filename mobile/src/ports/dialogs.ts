export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface MenuItem {
  label: string;
  isDestructive?: boolean;
  onPress(): void;
}

export interface Menu {
  title: string;
  message?: string;
  items: MenuItem[];
}

/** The phone's own alerts and action sheets. */
export interface Dialogs {
  tell(title: string, message: string): void;
  confirm(confirmation: Confirmation): Promise<boolean>;
  /** Every menu also gets a Cancel item. */
  showMenu(menu: Menu): void;
}
