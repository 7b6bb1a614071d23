export interface WidgetSnapshot {
  date: string;
}

export interface Widgets {
  show(snapshot: WidgetSnapshot): Promise<void>;
}
