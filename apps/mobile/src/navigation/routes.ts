import type { CalendarDate, DateRange } from "@lednacek/domain/calendarDate";
import type { ActivityKind, EntryType } from "@lednacek/domain/vocabulary";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabRoutes = {
  Activities: undefined;
  Diary: undefined;
  Profile: undefined;
};

type OfActivity = { activityId: string };

export type Routes = {
  SignIn: undefined;
  Register: undefined;
  GoogleRegister: { idToken: string; displayName: string };
  PasswordReset: { email: string };
  NewPassword: { email: string };

  Home: NavigatorScreenParams<TabRoutes> | undefined;
  PendingGuardian: undefined;
  Blocked: undefined;
  Settings: undefined;
  EditName: undefined;
  GuardianContact: undefined;
  DeleteAccount: undefined;
  HandOver: OfActivity;

  Discover: { kind: ActivityKind } | undefined;
  Activity: OfActivity & { invitation?: string };
  ActivityEditor: OfActivity | undefined;
  NewSeason: OfActivity;
  Invitation: OfActivity;

  CheckIn: { sessionId: string };
  Session: { sessionId: string };
  Sessions: OfActivity;
  NewSession: OfActivity;
  Ranking: OfActivity;
  Attendance: OfActivity;
  MyAttendance: OfActivity;

  Members: OfActivity;
  Notices: OfActivity;
  NoticeComposer: OfActivity;
  Calendar: OfActivity & { invitation?: string };
  Report: OfActivity & {
    subject: "activity" | "notice" | "member";
    subjectId: string;
    subjectName: string;
    invitation?: string;
  };

  Entry: { entryId: string };
  EntryEditor:
    | { entryId: string }
    | { sessionId: string }
    | { newType: EntryType };
  Statistics: { type: EntryType; date: CalendarDate };
  ShareImage: { entryId: string } | { type: EntryType; range: DateRange };
  Export: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
