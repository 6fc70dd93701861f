interface DialogAction {
  label: string;
  destructive?: boolean;
  onPress(): void;
}

export interface DialogOptions {
  title: string;
  message?: string;
  cancelLabel?: string;
  /** Android shows at most two actions beside the cancel button. */
  actions: [DialogAction] | [DialogAction, DialogAction];
}

export interface DialogService {
  showDialog(options: DialogOptions): void;
}
