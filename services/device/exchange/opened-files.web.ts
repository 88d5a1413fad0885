/** No app hands a file to a web page. */
export const onFileOpened = () => undefined;
