import { ScrollView, StyleSheet } from "react-native";

import { READABLE_WIDTH, SPACE } from "@/constants/design";

import { Page } from "./Page";
import type { Action } from "../base/Banner";
import { NothingHere } from "../base/NothingHere";

/** Takes the whole screen when the app itself cannot be shown. */
export function FailureScreen(props: { title: string; text: string; action: Action }) {
  return (
    <Page>
      <ScrollView contentContainerStyle={styles.centre}>
        <NothingHere icon="alert-circle-outline" {...props} />
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    width: "100%",
    maxWidth: READABLE_WIDTH,
    alignSelf: "center",
    justifyContent: "center",
    padding: SPACE.large,
  },
});
